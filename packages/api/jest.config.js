module.exports = {
    testMatch: ['<rootDir>/tests/**/*.test.ts'],
    transform: { '\\.ts$': ['ts-jest', { tsconfig: { isolatedModules: true, esModuleInterop: true, target: 'ES2022' } }] },
    // The shared package would otherwise load a second copy of zod, with its own schema registry.
    moduleNameMapper: { '^zod$': require.resolve('zod') },
    globalSetup: '<rootDir>/tests/support/globalSetup.ts',
    globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
    testTimeout: 60_000,
};
