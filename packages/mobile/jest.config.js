const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@gorhom',
    '@reduxjs',
    'immer',
    'react-redux',
    'standard-navigation',
];

module.exports = {
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
        setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
        transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    })),
};
