import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { Environment } from '../support/Environment';
import { captureDatabase } from './captureDatabase';
import { captureStorage } from './captureStorage';

function readVersion(packageName: string): string {
    return JSON.parse(readFileSync(`packages/${packageName}/package.json`, 'utf8')).version;
}

const CAPTURES_BY_PATH = {
    [`packages/api/tests/fixtures/upgrades/${readVersion('api')}.sql.gz`]: captureDatabase,
    [`packages/mobile/dev/testing/fixtures/storage-${readVersion('mobile')}.json`]: captureStorage,
};

/** Writes the current versions' fixtures. An existing one is kept, because later versions must open it as it is. */
async function captureFixtures(): Promise<void> {
    for (const [fixturePath, capture] of Object.entries(CAPTURES_BY_PATH)) {
        const isMissing = !existsSync(fixturePath);
        if (isMissing) writeFileSync(fixturePath, await Environment.run(capture));
        console.log(`${isMissing ? 'Wrote' : 'Kept'} ${fixturePath}`);
    }
}

void captureFixtures();
