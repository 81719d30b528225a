import { execFile, execFileSync } from 'node:child_process';
import { chownSync } from 'node:fs';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/ServerProcess';
import { describeWithPrograms } from '../support/programs';
import { SAMPLE_EVENTS } from '../support/scoring';
import { waitUntil } from '../support/waitUntil';
import { addCleanup, createFollowedGame, createTemporaryDirectory, startServerProcess } from './faultSupport';

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
    if (process.getuid?.() !== 0) return {};
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
    return { uid, gid };
}

/** A cluster of the test's own, because the shared one must not be restarted. */
async function createCluster() {
    const dataDirectory = createTemporaryDirectory();
    const owner = getClusterOwner();
    if (owner.uid) chownSync(dataDirectory, owner.uid, owner.gid);
    const port = await findFreePort();
    const runProgram = (program, args) =>
        promisify(execFile)(program, [...args, '-D', dataDirectory], { ...owner, cwd: dataDirectory });
    const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
    const cluster = {
        databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start: () => runProgram('pg_ctl', ['start', '-l', 'server.log', '-o', serverOptions]),
        crash: () => runProgram('pg_ctl', ['stop', '-m', 'immediate']),
    };
    await runProgram('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
    await cluster.start();
    addCleanup(cluster.crash);
    return cluster;
}

describeWithPrograms(['initdb', 'pg_ctl'], 'a crash of PostgreSQL in the middle of a game', () => {
    test('leaves each play stored once, the queue empty and the viewer current', async () => {
        const cluster = await createCluster();
        const game = await createFollowedGame(await startServerProcess({ DATABASE_URL: cluster.databaseUrl }));
        await game.recordEvents(0, 50);
        await game.device.waitUntilSent();

        await Promise.all([game.recordEvents(50, 120), cluster.crash()]);
        await game.recordEvents(120, SAMPLE_EVENTS.length);
        await waitUntil(() => game.device.getGame().failureCode !== null);
        await cluster.start();
        await game.device.waitUntilSent();
        await waitUntil(() => game.viewer.events.length === SAMPLE_EVENTS.length);

        expect(await game.listStoredIds()).toEqual(game.listRecordedIds());
        expect(game.viewer.events.map(({ id }) => id)).toEqual(game.listRecordedIds());
    });
});
