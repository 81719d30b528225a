import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getButton } from './app';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../packages/api/tests/fixtures/imports');

/** Picks a file on an import screen. Without `text`, `name` is one of the API's import fixtures. */
export async function chooseImportFile(page, name, text) {
    const buffer = text === undefined ? readFileSync(path.join(FIXTURE_DIRECTORY, name)) : Buffer.from(text);
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
    await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
