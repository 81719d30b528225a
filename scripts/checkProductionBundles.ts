import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails if a production bundle's source map lists a module from a dev/ or test directory.

const BUNDLE_DIRECTORIES = [
    'packages/api/dist',
    'packages/mobile/dist/_expo/static/js/ios',
    'packages/mobile/dist/_expo/static/js/android',
];
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|tests|__tests__)\//;

function listProjectModules(bundleDirectory: string): string[] {
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
        .filter((modulePath) => !modulePath.includes('node_modules'));
}

for (const bundleDirectory of BUNDLE_DIRECTORIES) {
    const modulePaths = listProjectModules(bundleDirectory);
    if (modulePaths.length === 0) throw new Error(`bundleDirectory=${bundleDirectory} has no source map with project modules`);
    const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath));
    if (developmentPaths.length > 0) throw new Error(`bundleDirectory=${bundleDirectory} contains ${developmentPaths.join(', ')}`);
    console.log(`${bundleDirectory}: ${modulePaths.length} project modules, none from dev/`);
}
