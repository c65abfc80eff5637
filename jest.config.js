module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts'],
    // Some tests repeat a whole journey once for each call that a kill could interrupt.
    testTimeout: 120_000,
    // Looking up a global through Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
    transformIgnorePatterns: ['node_modules/(?!(@?react-native|@reduxjs|immer|react-redux|p-limit|yocto-queue)/)'],
};
