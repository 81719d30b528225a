import { STALL_TIMEOUT_MS, updateStreamStatuses } from '../../src/services/streaming/streamStatus.service';
import { createTestEvent } from '../support/factories';
import { getGamePath } from '../support/games';
import { createLiveGame, postOffer, reportVideo, setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let game;
beforeEach(async () => {
    game = await createLiveGame(context);
});

async function reportSilence(durationMs) {
    context.clock.advanceTime(durationMs);
    await updateStreamStatuses(context.dependencies, []);
}

async function getStatus() {
    return (await game.anonymous.get(`${game.watchPath}/stream`).expect(200)).body.status;
}

test('a stream without video is reconnecting until 60 s have passed, and then ended', async () => {
    await reportSilence(59_999);
    expect(await getStatus()).toBe('reconnecting');
    await reportSilence(1);
    expect(await getStatus()).toBe('ended');
});

test('video that returns in time restarts the 60 s limit', async () => {
    await reportSilence(59_000);
    await reportVideo(context, game.gameId, 'source-2');
    await reportSilence(59_000);
    expect(await getStatus()).toBe('reconnecting');
});

test('viewers are told of each change of status or source, once', async () => {
    await reportVideo(context, game.gameId);
    await reportSilence(STALL_TIMEOUT_MS);
    await reportVideo(context, game.gameId, 'source-2');
    const payloads = context.realtime.listPayloads(`game:${game.gameId}`, 'stream:status');
    expect(payloads.map(({ status, sourceId }) => [status, sourceId])).toEqual([
        ['connecting', null],
        ['live', 'source-1'],
        ['reconnecting', 'source-1'],
        ['live', 'source-2'],
    ]);
});

test('a phone that returns after the limit cannot publish without going live again', async () => {
    await reportSilence(60_000);
    const { body } = await postOffer(game.team.coach, `${game.gamePath}/stream/whip`).expect(409);
    expect(body.code).toBe('STREAM_ENDED');
});

test('going live again continues on the same link', async () => {
    await game.team.coach.delete(`${game.gamePath}/stream`).expect(204);
    await game.team.assistant.post(`${game.gamePath}/stream`).expect(204);
    await reportVideo(context, game.gameId, 'source-2');
    expect(await getStatus()).toBe('live');
});

test('a second broadcaster is told who is live', async () => {
    const { body } = await game.team.assistant.post(`${game.gamePath}/stream`).expect(409);
    expect(body).toMatchObject({ code: 'STREAM_IN_USE', details: { broadcasterName: 'Dana Reyes' } });
});

test('another member cannot end the stream', async () => {
    await game.team.parent.delete(`${game.gamePath}/stream`).expect(204);
    expect(await getStatus()).toBe('live');
});

test('a practice has no stream', async () => {
    const practice = await createTestEvent(game.team, { type: 'practice', opponent: null, homeAway: null });
    const { status } = await game.team.coach.post(`${getGamePath(game.team, practice.id)}/stream`);
    expect(status).toBe(404);
});

test('a server without MediaMTX refuses to go live', async () => {
    const modeProperty = jest.replaceProperty(context.config, 'STREAMING_MODE', 'off');
    const { body } = await game.team.coach.post(`${game.gamePath}/stream`);
    modeProperty.restore();
    expect(body.code).toBe('STREAMING_UNAVAILABLE');
});
