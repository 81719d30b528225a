import { createTestGame, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

test("a game's log is sent compressed", async () => {
    const { team, path } = await createTestGame(context, 100);
    const { headers, body } = await team.parent.get(`${path}/plays`).set('Accept-Encoding', 'gzip');
    expect([headers['content-encoding'], body.events]).toEqual(['gzip', SAMPLE_EVENTS.slice(0, 100)]);
});
