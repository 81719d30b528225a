import { insertClip } from '../../src/services/streaming/clip.service';
import { createTestMedia } from '../support/media';
import { createLiveGame, postOffer, recordSegment, setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { revokeTestLink } from '../support/watchLinks';

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let game;
let segmentName;
let clipPath;

beforeEach(async () => {
    game = await createLiveGame(context);
    segmentName = await recordSegment(context, game.gameId, -1000);
    const { id: mediaId } = await createTestMedia(context, game.team);
    const now = context.clock.now().toISOString();
    const clip = { teamId: game.team.id, gameId: game.gameId, mediaId, caption: 'Hit', startedAt: now, endedAt: now };
    await insertClip(context.database, clip);
    clipPath = `clips/${mediaId}`;
});

function requestPath(path) {
    return game.anonymous.get(`${game.watchPath}/${path}`);
}

// Neither the clock nor the stream monitor runs between the revocation and the request.
test.each([
    ['the stream state', 200, () => requestPath('stream')],
    ['a WHEP answer', 201, () => postOffer(game.anonymous, `${game.watchPath}/stream/whep`)],
    ['the live playlist', 200, () => requestPath('stream/live.m3u8')],
    ['a segment', 200, () => requestPath(`stream/segments/${segmentName}`)],
    ['the clip list', 200, () => requestPath('clips')],
    ['a byte range of a clip', 206, () => requestPath(clipPath).set('Range', 'bytes=0-9')],
    ['a clip thumbnail', 200, () => requestPath(`${clipPath}?variant=thumbnail`)],
])('the first request for %s after revocation is refused', async (_description, expectedStatus, sendRequest) => {
    await sendRequest().expect(expectedStatus);
    await revokeTestLink(game.team, game.link);
    expect(await sendRequest()).toMatchObject({ status: 410, body: { code: 'LINK_EXPIRED' } });
});

test.each([
    ['segment', () => `stream/segments/${segmentName}`],
    ['clip', () => clipPath],
])('a cached %s must be revalidated, which a revoked link cannot do', async (_description, getPath) => {
    const { headers } = await requestPath(getPath()).expect('Cache-Control', 'private, no-cache');
    await revokeTestLink(game.team, game.link);
    expect((await requestPath(getPath()).set('If-None-Match', headers.etag)).status).toBe(410);
});
