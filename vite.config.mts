import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const root = `${import.meta.dirname}/dev/page`;
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this step animations and gestures silently do nothing. */
const worklets = {
    name: 'worklets',
    transform: {
        filter: {
            id: {
                include: /\.[jt]sx?$/,
                exclude: /node_modules\/(?!react-native-(reanimated|gesture-handler|draggable-flatlist)\/)/,
            },
            code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]|use(Animated|Derived)\w+\(/,
        },
        async handler(source, filename) {
            const result = await transformAsync(source, {
                filename,
                babelrc: false,
                configFile: false,
                sourceMaps: true,
                parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
                plugins: ['react-native-worklets/plugin'],
            });
            return { code: result?.code ?? source, map: result?.map };
        },
    },
} satisfies Plugin;

export default defineConfig(({ mode }) => ({
    root,
    appType: 'mpa',
    plugins: [worklets],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [worklets] } },
    build: {
        outDir: '../../build/dev-phone',
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: {
            input: [`${root}/index.html`, `${root}/app/index.html`],
            moduleTypes,
            checks: { moduleLevelDirective: false, bundlerTimings: false },
        },
    },
}));
