import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

// The shared package is TypeScript source, so it is bundled. Every other dependency loads from node_modules.
buildSync({
    entryPoints: ['src/server.ts', 'src/importWorker.ts', 'src/commands/importPlaces.ts'],
    entryNames: '[name]',
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(dependencies).filter((packageName) => packageName !== '@homestand/shared'),
});
