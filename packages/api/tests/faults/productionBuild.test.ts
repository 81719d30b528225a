import { execFileSync } from 'node:child_process';
import { PACKAGE_DIRECTORY } from '../../src/packageDirectory';
import { createTestTeam } from '../support/factories';
import { previewRows } from '../support/imports';
import { startServerProcess } from './faultSupport';

// Every other test runs the import worker from its source.
test('the production build parses a file in its import worker', async () => {
    execFileSync('npm', ['run', 'build'], { cwd: PACKAGE_DIRECTORY });
    const team = await createTestTeam(await startServerProcess({}, ['dist/server.js']));
    expect(await previewRows(team, 'roster', ['Name,Number', 'Maya Reyes,7'])).toMatchObject([{ firstName: 'Maya', jersey: 7 }]);
});
