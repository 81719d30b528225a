import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { jobs } from '../../src/features';
import { processMedia } from '../../src/services/media/processing.service';
import { createTestTeam } from '../support/factories';
import { createTestMedia, getMediaPath, listStoredFiles, listTeamMedia, postMedia, waitUntilProcessed } from '../support/media';
import { generatePhoto, HEIC_PHOTO } from '../support/mediaFiles';
import { setUpTestApp } from '../support/testApp';

const HOUR_MS = 3_600_000;
const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

async function countFilesAfterJobs(media) {
    await context.runJobs();
    return listStoredFiles(context, `items/${media.id}`).length;
}

describe('deletion', () => {
    let media;

    beforeEach(async () => {
        media = await createTestMedia(context, team, { member: team.parent });
    });

    test.each(['parent', 'assistant', 'coach'])('by the %s removes a parent’s upload and its files', async (role) => {
        await team[role].delete(getMediaPath(media)).expect(204);
        expect((await listTeamMedia(team)).items).toEqual([]);
        expect(await countFilesAfterJobs(media)).toBe(0);
    });

    test('of another member’s upload is refused to a parent', async () => {
        expect((await team.parent.delete(getMediaPath(await createTestMedia(context, team)))).status).toBe(403);
    });

    test('of the team removes its files', async () => {
        await team.coach.delete(team.path).expect(204);
        expect(await countFilesAfterJobs(media)).toBe(0);
    });

    test('of an account with its uploads removes those files and no others', async () => {
        const coachMedia = await createTestMedia(context, team);
        await team.parent.delete('/me?uploads=delete').expect(204);
        expect([await countFilesAfterJobs(media), await countFilesAfterJobs(coachMedia)]).toEqual([0, 2]);
    });

    test('of an account alone keeps its media without an uploader', async () => {
        await team.parent.delete('/me').expect(204);
        expect((await team.coach.get(getMediaPath(media))).body).toMatchObject({ uploaderId: null, uploaderName: null });
        expect(await countFilesAfterJobs(media)).toBe(2);
    });

    test('before processing leaves no file', async () => {
        const { body: pendingMedia } = await postMedia(team, team.coach, await generatePhoto());
        await team.coach.delete(getMediaPath(pendingMedia)).expect(204);
        expect(await countFilesAfterJobs(pendingMedia)).toBe(0);
    });
});

describe('after an interruption', () => {
    const runRecovery = () => jobs.find(({ name }) => name === 'recoverInterruptedMedia').run(context.dependencies);

    test('a conversion that a shutdown aborted runs again', async () => {
        const { body: media } = await postMedia(team, team.coach, HEIC_PHOTO);
        await expect(processMedia(context.dependencies, media.id, AbortSignal.abort())).rejects.toMatchObject({
            name: 'AbortError',
        });
        expect((await waitUntilProcessed(context, team.coach, media)).status).toBe('ready');
    });

    test('a conversion that found the disk full runs again', async () => {
        const { body: media } = await postMedia(team, team.coach, await generatePhoto());
        jest.spyOn(context.mediaStorage, 'saveFile').mockRejectedValueOnce(new Error('No space left on device'));
        await expect(processMedia(context.dependencies, media.id)).rejects.toThrow('No space');
        expect((await waitUntilProcessed(context, team.coach, media)).status).toBe('ready');
    });

    test('a job that a killed server had locked runs again', async () => {
        const { body: media } = await postMedia(team, team.coach, await generatePhoto());
        for (const table of ['graphile_worker._private_jobs', 'graphile_worker._private_job_queues']) {
            await sql`UPDATE ${sql.table(table)} SET locked_by = 'killed', locked_at = now() - interval '1 hour'`.execute(
                context.database
            );
        }
        await runRecovery();
        expect((await waitUntilProcessed(context, team.coach, media)).status).toBe('ready');
    });

    test('old temporary files are removed and recent ones stay', async () => {
        for (const [name, ageMs] of Object.entries({ old: 4 * HOUR_MS, recent: HOUR_MS })) {
            const directory = context.mediaStorage.getPath(`temporary/${name}`);
            await mkdir(directory, { recursive: true });
            await writeFile(`${directory}/partial`, 'partial');
            await utimes(directory, new Date(), new Date(Date.now() - ageMs));
        }
        await runRecovery();
        expect(listStoredFiles(context, 'temporary')).toEqual([context.mediaStorage.getPath('temporary/recent/partial')]);
    });
});
