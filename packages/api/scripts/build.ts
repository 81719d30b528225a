import { existsSync, readdirSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const commandPaths = existsSync('src/commands') ? readdirSync('src/commands').map((fileName) => `src/commands/${fileName}`) : [];

// The shared package is TypeScript source, so it is bundled. Every other dependency loads from node_modules.
buildSync({
    entryPoints: ['src/server.ts', ...commandPaths],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies).filter((packageName) => packageName !== '@homestand/shared'),
});
