const NEED_BABEL = [
    '@?react-native[^/]*',
    '@react-navigation',
    '@reduxjs',
    'immer',
    'lucide-react-native',
    'p-limit',
    'react-redux',
    'standard-navigation',
    'yocto-queue',
];

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // Some tests repeat a whole journey once for each call that a kill could interrupt.
    testTimeout: 120_000,
    // Looking up a global through Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
};
