import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['packages/*/src/**/*.{ts,tsx}', 'packages/mobile/app/**/*.tsx', 'packages/mobile/index.ts'];
const TEST_FILES = ['**/__tests__/**', '**/tests/**', 'e2e/**', 'benchmarks/**'];

const IMPORT_ZONES = [
    { target: 'packages/shared', from: 'packages', except: ['./shared'] },
    { target: 'packages/api', from: ['packages/mobile', 'packages/web'] },
    { target: 'packages/mobile', from: ['packages/api', 'packages/web'] },
    { target: 'packages/web', from: ['packages/api', 'packages/mobile'] },
    { target: ['packages/*/src/**', 'packages/mobile/app/**', 'packages/mobile/index.ts'], from: 'packages/*/dev/**' },
    { target: 'packages/api/src/services', from: ['packages/api/src/routes', 'packages/api/src/middleware'] },
    { target: 'packages/api/src/database', from: ['packages/api/src/routes', 'packages/api/src/services'] },
];

export default defineConfig(
    globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/*.generated.ts', 'packages/mobile/{ios,android}/', 'test-results/']),
    {
        files: ['packages/{mobile,web}/**/*.{ts,tsx}'],
        extends: [expoConfig.filter(({ plugins }) => !plugins?.import && !plugins?.['@typescript-eslint'])],
    },
    eslint.configs.recommended,
    typescriptEslint.configs.strict,
    {
        plugins: { import: importPlugin },
        settings: {
            'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import/extensions': ['.ts', '.tsx'],
            'import/ignore': ['node_modules'],
            'import/resolver': { typescript: true },
        },
        rules: {
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            // The type checker covers these.
            'import/default': 'off',
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        files: SOURCE_FILES,
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        },
    },
    {
        files: ['**/*.js', ...TEST_FILES],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
    }
);
