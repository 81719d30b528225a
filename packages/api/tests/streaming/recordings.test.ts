import { existsSync } from 'node:fs';
import { deleteExpiredRecordings } from '../../src/services/streaming/recording.service';
import { getRecordingDirectory } from '../../src/services/streaming/segment.service';
import { createLiveGame, recordSegment, setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';

const RETENTION_MS = 14 * 86_400_000;

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let game;
let firstSegment;
beforeEach(async () => {
    game = await createLiveGame(context);
    firstSegment = await recordSegment(context, game.gameId, -600_000, true);
    await game.team.coach.delete(`${game.gamePath}/stream`).expect(204);
});

async function getStream() {
    return (await game.team.parent.get(`${game.gamePath}/stream`).expect(200)).body;
}

async function getPlaylistLines(fileName) {
    const { text } = await game.anonymous
        .get(`${(await getStream()).playbackPath}/${fileName}`)
        .buffer(true)
        .expect(200);
    return text.split('\n').filter((line) => /^segments|DISCONTINUITY|ENDLIST/.test(line));
}

async function isRecordingStored() {
    const hasFiles = existsSync(getRecordingDirectory(context.dependencies, game.gameId));
    return hasFiles || (await getStream()).recording !== null;
}

test('the replay joins the parts before and after an outage', async () => {
    const secondSegment = await recordSegment(context, game.gameId, -1000, true);
    expect(await getPlaylistLines('replay.m3u8')).toEqual([
        '#EXT-X-DISCONTINUITY-SEQUENCE:0',
        `segments/${firstSegment}`,
        '#EXT-X-DISCONTINUITY',
        `segments/${secondSegment}`,
        '#EXT-X-ENDLIST',
    ]);
});

test('the live playlist holds only recent segments', async () => {
    const secondSegment = await recordSegment(context, game.gameId, -1000, true);
    expect(await getPlaylistLines('live.m3u8')).toEqual(['#EXT-X-DISCONTINUITY-SEQUENCE:1', `segments/${secondSegment}`]);
});

test('the live playlist gives the capture time of each segment', async () => {
    await recordSegment(context, game.gameId, -1000);
    const { text } = await game.anonymous.get(`${game.watchPath}/stream/live.m3u8`).buffer(true).expect(200);
    expect(text).toContain(`#EXT-X-PROGRAM-DATE-TIME:${new Date(context.clock.now().getTime() - 1000).toISOString()}\n#EXTINF`);
});

test('a recording is deleted at the stated time, 14 days after the stream', async () => {
    expect(Date.parse((await getStream()).recording.expiresAt)).toBe(context.clock.now().getTime() + RETENTION_MS);
    context.clock.advanceTime(RETENTION_MS - 1);
    await deleteExpiredRecordings(context.dependencies);
    expect(await isRecordingStored()).toBe(true);

    context.clock.advanceTime(1);
    await deleteExpiredRecordings(context.dependencies);
    expect(await isRecordingStored()).toBe(false);
});

test('a coach deletes a recording early', async () => {
    await game.team.coach.delete(`${game.gamePath}/recording`).expect(204);
    expect(await isRecordingStored()).toBe(false);
});

test('a parent cannot delete a recording', async () => {
    await game.team.parent.delete(`${game.gamePath}/recording`).expect(403);
    expect(await isRecordingStored()).toBe(true);
});

test("a deleted game's files are removed", async () => {
    await context.database.deleteFrom('events').where('id', '=', game.gameId).execute();
    await deleteExpiredRecordings(context.dependencies);
    expect(existsSync(getRecordingDirectory(context.dependencies, game.gameId))).toBe(false);
});
