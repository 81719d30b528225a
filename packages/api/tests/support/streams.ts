import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { getRecordingDirectory, insertSegment } from '../../src/services/streaming/segment.service';
import { updateStreamStatuses } from '../../src/services/streaming/streamStatus.service';
import { createTestClient, createTestEvent, createTestTeam } from './factories';
import { getGamePath } from './games';

/** ffmpeg's 160×90 test picture and tone, as H.264 and AAC in MPEG-TS. */
const SEGMENT_PATH = path.join(__dirname, '../fixtures/segment.m2ts');
const SEGMENT_DURATION_MS = 200;
export const SDP_OFFER = 'v=0\r\n';
export const SDP_ANSWER = 'v=0\r\ns=answer\r\n';

/** Points the app at a stand-in for MediaMTX's HTTP listeners, and returns the offers that reach it. */
export function setUpFakeMediaMtx(context) {
    const offers = [];
    const server = createServer(async (request, response) => {
        if (request.method === 'GET') return response.end(JSON.stringify({ items: [] }));
        offers.push({ url: request.url, sdp: (await request.toArray()).join('') });
        response.writeHead(201).end(SDP_ANSWER);
    });
    beforeAll(async () => {
        await once(server.listen(0, '127.0.0.1'), 'listening');
        const { port } = server.address();
        Object.assign(context.config, { STREAMING_MODE: 'connect', MEDIAMTX_API_PORT: port, MEDIAMTX_SIGNALING_PORT: port });
    });
    beforeEach(() => void offers.splice(0));
    afterAll(() => server.close().closeAllConnections());
    return offers;
}

export function postOffer(client, url, sdp = SDP_OFFER) {
    return client.post(url).type('application/sdp').send(sdp);
}

/** Reports video from the game's publisher, as the monitor does once a second. */
export function reportVideo(context, gameId, sourceId = 'source-1') {
    return updateStreamStatuses(context.dependencies, [{ gameId, sourceId }]);
}

/** Returns a new team's game that its coach is streaming, with a watch link and an anonymous client. */
export async function createLiveGame(context) {
    const team = await createTestTeam(context);
    const { id: gameId } = await createTestEvent(team, { start: context.clock.now().toISOString() });
    const gamePath = getGamePath(team, gameId);
    await team.coach.post(`${gamePath}/stream`).expect(204);
    await reportVideo(context, gameId);
    const { body: link } = await team.coach.put(`${gamePath}/watch-link`).expect(200);
    return { team, gameId, gamePath, link, watchPath: new URL(link.url).pathname, anonymous: createTestClient(context) };
}

/** Adds a playable segment that starts `offsetMs` from now, and returns its file name. */
export async function recordSegment(context, gameId, offsetMs, isDiscontinuous = false) {
    const directory = getRecordingDirectory(context.dependencies, gameId);
    const fileName = `${randomUUID()}.ts`;
    mkdirSync(directory, { recursive: true });
    copyFileSync(SEGMENT_PATH, path.join(directory, fileName));
    const startedAt = new Date(context.clock.now().getTime() + offsetMs).toISOString();
    await insertSegment(context.database, gameId, { fileName, startedAt, durationMs: SEGMENT_DURATION_MS, isDiscontinuous });
    return fileName;
}
