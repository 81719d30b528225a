import { execFileSync } from 'node:child_process';
import { createTestClient, createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame } from '../support/games';
import { downloadFile, getMediaPath, postMedia } from '../support/media';
import { generateVideo } from '../support/mediaFiles';
import { describeWithPrograms } from '../support/programs';
import { waitUntil } from '../support/waitUntil';
import { createTemporaryDirectory, createTestDatabase, startServerProcess } from './faultSupport';

// The commands of "Backup and restore" in docs/deployment.md.
const BACKUP_SCRIPT = `pg_dump --format custom --no-owner --file homestand.dump "$DATABASE_URL"
    tar -cf homestand-media.tar -C "$MEDIA_DIRECTORY" .`;
const RESTORE_SCRIPT = `pg_restore --no-owner --dbname "$DATABASE_URL" homestand.dump
    tar -xf homestand-media.tar -C "$MEDIA_DIRECTORY"`;

describeWithPrograms(['pg_dump', 'pg_restore', 'ffmpeg'], 'a restored backup', () => {
    let team;
    let video;
    let restoredServer;
    let restoredCoach;

    beforeAll(async () => {
        const originalServer = await startServerProcess();
        team = await createTestTeam(originalServer);
        await createScoredGame(team, { players: await createTestRoster(team) });
        video = (await postMedia(team, team.coach, generateVideo()).expect(201)).body;
        await waitUntil(async () => (await team.coach.get(getMediaPath(video))).body.status === 'ready');

        const backupDirectory = createTemporaryDirectory();
        const runScript = (script, env) =>
            execFileSync('sh', ['-ec', script], { cwd: backupDirectory, env: { ...process.env, ...env } });
        const restoredEnv = { DATABASE_URL: await createTestDatabase(), MEDIA_DIRECTORY: createTemporaryDirectory() };
        runScript(BACKUP_SCRIPT, originalServer.env);
        runScript(RESTORE_SCRIPT, restoredEnv);
        restoredServer = await startServerProcess(restoredEnv);
        restoredCoach = createTestClient(restoredServer, team.coach.token);
    });

    test('has identical stats', async () => {
        const { body: expectedStats } = await team.coach.get(`${team.path}/stats`).expect(200);
        expect(expectedStats.players).toHaveLength(9);
        expect((await restoredCoach.get(`${team.path}/stats`)).body).toEqual(expectedStats);
    });

    test('serves a video that decodes', async () => {
        const { url } = (await restoredCoach.get(getMediaPath(video))).body;
        const { body } = await downloadFile(restoredServer, url).expect(200);
        const frameChecksums = execFileSync('ffmpeg', ['-v', 'error', '-i', 'pipe:', '-f', 'framecrc', 'pipe:'], { input: body });
        expect(String(frameChecksums)).toMatch(/^0,/m);
    });
});
