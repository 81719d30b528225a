module.exports = {
    testMatch: ['**/*.test.ts'],
    transform: { '\\.ts$': ['ts-jest', { tsconfig: { isolatedModules: true, esModuleInterop: true, target: 'ES2022' } }] },
};
