import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createSampleSetup } from '../../packages/shared/dev/sampleSetup';
import { createStartEntry } from '../../packages/shared/src/scoring/createStartEntry';
import { appendPlayEvents, createPlayEvent, EMPTY_GAME_LOG } from '../../packages/shared/src/scoring/gameLog';
import { callApi, createCoach, createEvent } from './accounts';
import { expect, getButton, openApp, test } from './app';
import { getGamePath, postPlayEvents } from './games';
import { createGameLink } from './watchLinks';

/** Covers a reconnection or an encode on a busy machine. */
export const VIDEO_TIMEOUT = { timeout: 60_000 };

const PROGRAM_PATHS = { mediamtx: process.env.MEDIAMTX_PATH ?? 'mediamtx', ffmpeg: process.env.FFMPEG_PATH ?? 'ffmpeg' };

/** Skips the test if a video program is missing, or fails it in CI. */
export function requireVideoPrograms() {
    const missingNames = Object.keys(PROGRAM_PATHS).filter((name) => spawnSync(PROGRAM_PATHS[name], ['--help']).error);
    const message = `${missingNames.join(' and ')} is not installed`;
    if (process.env.CI) expect(missingNames, message).toEqual([]);
    test.skip(missingNames.length > 0, message);
}

/** A game in which our team is at bat, with a watch link. `logEntry(createEntry)` appends a play as a second phone would. */
export async function createStreamableGame() {
    const coach = await createCoach({ playerCount: 9 });
    const { id: gameId } = await createEvent(coach, { homeAway: 'away' });
    const gamePath = getGamePath(coach, gameId);
    let log = EMPTY_GAME_LOG;
    async function logEntry(createEntry) {
        const playEvent = createPlayEvent(log, createEntry(log), { id: randomUUID(), ts: new Date().toISOString() });
        await postPlayEvents(coach, gameId, [playEvent], log.events.at(-1)?.id);
        log = appendPlayEvents(log, [playEvent]).log;
    }
    await logEntry(() => createStartEntry(createSampleSetup({ ourSide: 'away' }, coach.players)));
    return { coach, gameId, gamePath, logEntry, link: await createGameLink(coach, gameId) };
}

export async function openCamera(page, { coach, gameId }) {
    await page.context().grantPermissions(['camera', 'microphone', 'clipboard-read', 'clipboard-write']);
    await openApp(page, coach, `/game/${gameId}/broadcast`);
    await getButton(page, 'Go live').waitFor();
}

function waitForStream({ coach, gamePath }, expectedFields) {
    return expect.poll(() => callApi(coach, 'GET', `${gamePath}/stream`), VIDEO_TIMEOUT).toMatchObject(expectedFields);
}

export async function goLive(page, game) {
    await openCamera(page, game);
    await getButton(page, 'Go live').click();
    await waitForStream(game, { status: 'live' });
}

export function waitForRecording(game) {
    return waitForStream(game, { recording: expect.anything() });
}

export async function endStream(page) {
    await getButton(page, 'End stream').click();
    await getButton(page, 'End now').click();
}

/** Waits until the video element presents several new frames. */
export async function expectFramesToAdvance(video) {
    await expect(async () => {
        const countFrames = () => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
        const initialCount = await countFrames();
        await expect.poll(countFrames, { timeout: 5_000 }).toBeGreaterThan(initialCount + 3);
    }).toPass(VIDEO_TIMEOUT);
}

/** Keeps the page's peer connections in `window.peerConnections`. */
export function trackPeerConnections(page) {
    return page.addInitScript(() => {
        window.peerConnections = [];
        window.RTCPeerConnection = class extends RTCPeerConnection {
            constructor(configuration) {
                super(configuration);
                window.peerConnections.push(this);
            }
        };
    });
}
