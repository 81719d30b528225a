import { sql } from 'kysely';
import { buildEvent, createTestGame, forkSampleEvents, SAMPLE_EVENTS } from '../support/scoring';
import { setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';

const FIRST_RESULT_SEQ = SAMPLE_EVENTS.find(({ kind }) => kind === 'result').seq;

const context = setUpTestApp();
setUpFakeMediaMtx(context);

/** A game whose log ends before its first result. */
async function createStreamedGame() {
    const game = await createTestGame(context, FIRST_RESULT_SEQ - 1);
    await game.team.coach.post(`${game.path}/stream`).expect(204);
    return game;
}

async function hasClipSyncJob({ gameId }) {
    const { rows } = await sql`SELECT 1 FROM graphile_worker.jobs WHERE key = ${`syncClips:${gameId}`}`.execute(context.database);
    return rows.length > 0;
}

test.each([
    ['continues', FIRST_RESULT_SEQ],
    ['ends', FIRST_RESULT_SEQ + 1],
])('a batch with a result that %s a streamed game enqueues a clip sync', async (_effect, lastSeq) => {
    const game = await createStreamedGame();
    const events = SAMPLE_EVENTS.slice(0, FIRST_RESULT_SEQ);
    await game.first
        .append(FIRST_RESULT_SEQ - 1, lastSeq, [...events, buildEvent(events, { kind: 'endGame', reason: 'timeLimit' })])
        .expect(201);
    await waitUntil(() => hasClipSyncJob(game));
    expect(await hasClipSyncJob(game)).toBe(true);
});

test('replacing the log of a streamed game enqueues a clip sync', async () => {
    const game = await createStreamedGame();
    await game.second.replace(forkSampleEvents(0).slice(0, FIRST_RESULT_SEQ)).expect(204);
    expect(await hasClipSyncJob(game)).toBe(true);
});
