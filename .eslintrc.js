// What each folder of src/ may import from the others. Everything may import common/ and app.json.
const ALLOWED_IMPORTS = {
    native: ['adapters'],
    adapters: ['native', 'services', 'domain', 'theme'],
    navigation: ['screens', 'components', 'hooks', 'context', 'store', 'domain', 'theme', 'constants', 'routes.ts'],
    screens: ['components', 'hooks', 'context', 'store', 'services', 'domain', 'theme', 'constants', 'routes.ts'],
    components: ['context', 'domain', 'theme', 'assets'],
    hooks: ['context', 'store', 'services', 'domain'],
    context: ['services', 'theme'],
    store: ['services', 'domain', 'constants'],
    services: ['domain'],
    domain: [],
    theme: [],
    constants: [],
};

const zones = [
    ...Object.entries(ALLOWED_IMPORTS).map(([folder, allowed]) => ({
        target: `src/${folder}`,
        from: 'src',
        except: [folder, ...allowed],
    })),
    { target: ['src', 'App.tsx', 'index.js'], from: ['dev', 'server/src'] },
    { target: 'server/src', from: ['dev', 'src'] },
    { target: 'common', from: ['dev', 'src', 'server/src'] },
];

const typesOnly = (group, message) => ({ group, message, allowTypeImports: true });
const throughServices = selector => ({ selector, message: 'Time and platform facts come through the services.' });

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:import/typescript'],
    plugins: ['import'],
    ignorePatterns: ['build/', 'dist/', '/android/', '/ios/', '/vendor/', 'playwright-report/'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
    overrides: [
        {
            files: ['src/**/*.{ts,tsx}', 'App.tsx'],
            excludedFiles: 'src/native/**',
            rules: {
                'no-restricted-globals': ['error', 'URL', '__DEV__'],
                'no-restricted-syntax': [
                    'error',
                    throughServices('MemberExpression[object.name="Date"][property.name="now"]'),
                    throughServices('NewExpression[callee.name="Date"][arguments.length=0]'),
                    throughServices('CallExpression[callee.name="moment"]'),
                    throughServices('MemberExpression[object.name="Platform"]'),
                ],
                '@typescript-eslint/no-restricted-imports': [
                    'error',
                    {
                        paths: [
                            {
                                name: 'lucide-react-native',
                                message: 'Import icons one by one.',
                                allowTypeImports: true,
                            },
                        ],
                        patterns: [
                            typesOnly(['**/common/api', 'zod'], 'zod stays on the server.'),
                            typesOnly(
                                [
                                    '**/../native/*',
                                    '@notifee/*',
                                    '@react-native-async-storage/*',
                                    'react-native-keychain',
                                    'react-native-webview',
                                ],
                                'Phone-only code is handed in by the entry point.',
                            ),
                        ],
                    },
                ],
            },
        },
        {
            // Command-line programs print their results.
            files: ['{dev,scripts,bench}/**/*.{js,ts,tsx,mts}'],
            rules: { 'no-console': 'off' },
        },
        { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    ],
};
