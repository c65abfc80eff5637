module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts'],
    transformIgnorePatterns: ['node_modules/(?!(@?react-native|@reduxjs|immer)/)'],
};
