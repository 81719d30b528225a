import { randomUUID } from 'node:crypto';
import { createResultEntry } from '@homestand/shared/scoring/createEntries';
import { createStartEntry } from '@homestand/shared/scoring/createStartEntry';
import { appendPlayEvents, createPlayEvent, createUndoEntry, EMPTY_GAME_LOG } from '@homestand/shared/scoring/gameLog';
import { createSampleSetup } from '../../../shared/dev/sampleSetup';
import { enqueueClipSync } from '../../src/services/streaming/clipQueue';
import { createTestMember, createTestRoster } from '../support/factories';
import { describeWithPrograms } from '../support/programs';
import { createLiveGame, recordSegment, setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';

const DEVICE_ID = randomUUID();
const HOUR_MS = 3_600_000;

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let game;
let players;
let log;

beforeEach(async () => {
    // Jobs become due by the database's clock, so the game is played in its past.
    context.clock.setTime(new Date(Date.now() - HOUR_MS).toISOString());
    game = await createLiveGame(context);
    players = await createTestRoster(game.team);
    log = EMPTY_GAME_LOG;
    await recordSegment(context, game.gameId, -5000);
    await recordSegment(context, game.gameId, -4800);
});

afterEach(() => jest.restoreAllMocks());

/** Posts the entry as a scorer whose clock is `clockOffsetMs` behind. */
async function postEntry(entry, clockOffsetMs = 0) {
    const ts = new Date(context.clock.now().getTime() - clockOffsetMs).toISOString();
    const playEvent = createPlayEvent(log, entry, { id: randomUUID(), ts });
    const batch = { deviceId: DEVICE_ID, previousId: log.events.at(-1)?.id ?? null, events: [playEvent], sentAt: ts };
    await game.team.coach.post(`${game.gamePath}/plays`, batch).expect(201);
    // The route does not wait for its own call, which enqueues the same job.
    await enqueueClipSync(context.database, { gameId: game.gameId, playEvents: [playEvent], clockOffsetMs });
    log = appendPlayEvents(log, [playEvent]).log;
    return playEvent;
}

function startGame(ourSide) {
    const participants = players.map(({ id, firstName, lastInitial, jersey }) => ({ id, firstName, lastInitial, jersey }));
    return postEntry(createStartEntry(createSampleSetup({ ourSide }, participants)));
}

function postResult(result, clockOffsetMs) {
    return postEntry(createResultEntry(log.state, result), clockOffsetMs);
}

async function processClips() {
    context.clock.advanceTime(60_000);
    await context.runJobs();
    return (await game.anonymous.get(`${game.watchPath}/clips`).expect(200)).body;
}

function listHighlights() {
    return context.database.selectFrom('media').select(['caption', 'playerIds']).where('teamId', '=', game.team.id).execute();
}

describeWithPrograms(['ffmpeg'], 'clips', () => {
    test('our hit becomes a highlight that is tagged with the batter and linked to the play', async () => {
        await startGame('away');
        const hit = await postResult('double');
        expect(await processClips()).toMatchObject([{ playId: hit.id, caption: 'Player1 R. doubles' }]);
        expect(await listHighlights()).toEqual([{ caption: 'Player1 R. doubles', playerIds: [players[0].id] }]);
    });

    test("our pitcher's strikeout becomes a clip, and the opponent's hit does not", async () => {
        await startGame('home');
        await postResult('single');
        await postEntry({ kind: 'pitch', pitch: 'calledStrike' });
        await postEntry({ kind: 'pitch', pitch: 'calledStrike' });
        await postEntry({ ...createResultEntry(log.state, 'strikeout'), pitch: 'swingingStrike' });
        expect(await processClips()).toMatchObject([{ caption: 'Player1 R. gets a strikeout' }]);
    });

    test("the scorer's clock offset moves the clip onto the server's clock", async () => {
        await startGame('away');
        await postResult('single', 10 * 60_000);
        expect(await processClips()).toHaveLength(1);
    });

    test("the scorer's clock offset also applies to a log that replaces the server's", async () => {
        await startGame('away');
        const ts = new Date(context.clock.now().getTime() - 10 * 60_000).toISOString();
        const events = [...log.events, createPlayEvent(log, createResultEntry(log.state, 'single'), { id: randomUUID(), ts })];
        await game.team.coach.put(`${game.gamePath}/plays`, { deviceId: DEVICE_ID, events, sentAt: ts }).expect(204);
        expect(await processClips()).toHaveLength(1);
    });

    test('a play from a time without video has no clip', async () => {
        await startGame('away');
        context.clock.advanceTime(120_000);
        await postResult('single');
        expect(await processClips()).toEqual([]);
    });

    test('undoing the play removes its clip', async () => {
        await startGame('away');
        await postResult('single');
        expect(await processClips()).toHaveLength(1);
        await postEntry(createUndoEntry(log));
        expect(await processClips()).toEqual([]);
        expect(await listHighlights()).toEqual([]);
    });

    test('members are told to refetch after the clip is linked to its play', async () => {
        await startGame('away');
        await postResult('single');
        const emit = jest.spyOn(context.dependencies.realtime, 'emit');
        await processClips();
        expect(emit.mock.calls.slice(-2).map(([, eventName]) => eventName)).toEqual(['clips:update', 'team:changed']);
    });

    test('deleting the highlight removes the clip from open spectator pages', async () => {
        await startGame('away');
        await postResult('single');
        const [{ mediaId }] = await processClips();
        await game.team.coach.delete(`/media/${mediaId}?teamId=${game.team.id}`).expect(204);
        expect(context.realtime.listPayloads(`game:${game.gameId}`, 'clips:update').at(-1).clips).toEqual([]);
    });

    test('correcting the hit changes the caption', async () => {
        await startGame('away');
        const entry = createResultEntry(log.state, 'triple');
        const hit = await postResult('single');
        await processClips();
        await postEntry({ kind: 'correction', changes: [{ type: 'replace', targetId: hit.id, entry }] });
        expect(await processClips()).toMatchObject([{ caption: 'Player1 R. triples' }]);
    });

    test('a linked parent turns off automatic clips of the child', async () => {
        const parent = await createTestMember(context, game.team.id, { role: 'parent', linkedPlayerIds: [players[0].id] });
        await parent.put(`${game.team.path}/clip-preferences/${players[0].id}`, { isEnabled: false }).expect(204);
        await startGame('away');
        await postResult('single');
        await postResult('double');
        expect(await processClips()).toMatchObject([{ caption: 'Player2 R. doubles' }]);
    });

    test("a member who is not linked cannot change a player's preference", async () => {
        const { status } = await game.team.coach.put(`${game.team.path}/clip-preferences/${players[0].id}`, { isEnabled: true });
        expect(status).toBe(403);
    });

    test("the Clip button saves the last 20 s, which only this game's link can read", async () => {
        await game.team.coach.post(`${game.gamePath}/clips`).expect(204);
        const pressedAtMs = context.clock.now().getTime();
        const [clip] = await processClips();
        expect(clip).toMatchObject({ playId: null, startedAt: new Date(pressedAtMs - 20_000).toISOString() });

        const otherGame = await createLiveGame(context);
        await game.anonymous.get(`${game.watchPath}/clips/${clip.mediaId}`).expect(200).expect('Content-Type', 'video/mp4');
        await game.anonymous.get(`${otherGame.watchPath}/clips/${clip.mediaId}`).expect(404);
    });

    test('the Clip button is refused when the last 20 s hold no video', async () => {
        context.clock.advanceTime(30_000);
        const { body } = await game.team.coach.post(`${game.gamePath}/clips`).expect(409);
        expect(body.code).toBe('NOTHING_RECORDED');
    });
});
