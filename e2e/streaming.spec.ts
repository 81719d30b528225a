import { createResultEntry } from '../packages/shared/src/scoring/createEntries';
import { createUndoEntry } from '../packages/shared/src/scoring/gameLog';
import { createParent } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, getButton, getText, openApp, test } from './support/app';
import {
    createStreamableGame,
    endStream,
    expectFramesToAdvance,
    goLive,
    requireVideoPrograms,
    trackPeerConnections,
    VIDEO_TIMEOUT,
    waitForRecording,
} from './support/streaming';
import { revokeLink } from './support/watchLinks';

let game;
let viewer;

test.describe.configure({ timeout: 240_000 });

test.beforeEach(async ({ page, createPage }) => {
    requireVideoPrograms();
    game = await createStreamableGame();
    viewer = await createPage();
    await trackPeerConnections(page);
    await goLive(page, game);
});

function logSingle() {
    return game.logEntry(({ state }) => createResultEntry(state, 'single'));
}

async function openWatchLink() {
    await viewer.goto(game.link.url);
    const video = viewer.getByLabel('Live video');
    await expectFramesToAdvance(video);
    return video;
}

function isPlayingWebRtc(video) {
    return video.evaluate(({ srcObject }) => srcObject !== null);
}

test('acceptance check 10: a link shows video and plays without sign-in, until it is revoked', async ({ page }) => {
    const video = await openWatchLink();
    expect(await isPlayingWebRtc(video)).toBe(true);
    await expect(video).toHaveJSProperty('muted', true);
    await getButton(viewer, 'Tap for sound').click();
    await expect(video).toHaveJSProperty('muted', false);
    await expect(page.getByRole('img', { name: '1 watching' })).toBeVisible();

    await logSingle();
    await expect(viewer.getByText('Maya R. singles')).toBeVisible();

    await revokeLink(game.coach, game.link);
    await expect(getText(viewer, 'Link expired')).toBeVisible();
    await expect(video).toHaveCount(0);
});

test('revocation stops the video of a viewer who ignores the socket', async () => {
    await viewer.goto(`${API_URL}/health`);
    await viewer.evaluate(async (whepUrl) => {
        const peer = (window.peer = new RTCPeerConnection());
        peer.addTransceiver('video', { direction: 'recvonly' });
        await peer.setLocalDescription();
        const request = { method: 'POST', headers: { 'Content-Type': 'application/sdp' }, body: peer.localDescription.sdp };
        await peer.setRemoteDescription({ type: 'answer', sdp: await (await fetch(whepUrl, request)).text() });
    }, `${game.link.url}/stream/whep`);
    const getConnectionState = () => viewer.evaluate(() => window.peer.connectionState);
    await expect.poll(getConnectionState).toBe('connected');

    await revokeLink(game.coach, game.link);
    await expect.poll(getConnectionState, VIDEO_TIMEOUT).not.toBe('connected');
});

test('a viewer without WebRTC gets HLS, with the plays delayed to match', async () => {
    await viewer.route('**/whep', (route) => route.abort());
    const video = await openWatchLink();
    expect(await isPlayingWebRtc(video)).toBe(false);

    const loggedAtMs = Date.now();
    await logSingle();
    await expect(viewer.getByText('Maya R. singles')).toBeVisible(VIDEO_TIMEOUT);
    expect(Date.now() - loggedAtMs).toBeGreaterThanOrEqual(2_000);
});

test('after a drop, both sides show Reconnecting and the picture returns by itself', async ({ page }) => {
    const video = await openWatchLink();

    // Playwright cannot take WebRTC offline, so the test closes the connection and reports that as a lost one is reported.
    await page.route('**/whip', (route) => route.abort());
    await page.evaluate(() => {
        const peer = window.peerConnections.at(-1);
        peer.close();
        peer.dispatchEvent(new Event('connectionstatechange'));
    });
    await expect(getText(page, 'Reconnecting')).toBeVisible();
    await expect(getText(viewer, 'Reconnecting')).toBeVisible();

    await page.unroute('**/whip');
    await expect(page.getByText(/^LIVE \d/)).toBeVisible(VIDEO_TIMEOUT);
    await expectFramesToAdvance(video);
});

test('a logged hit becomes a playable clip, and Undo removes it', async ({ page }) => {
    await waitForRecording(game);
    await logSingle();
    await endStream(page);

    await viewer.goto(game.link.url);
    const clipButton = getButton(viewer, 'Play clip: Maya R. singles');
    await clipButton.click({ timeout: 180_000 });
    await expectFramesToAdvance(viewer.getByRole('dialog').locator('video'));

    await game.logEntry(createUndoEntry);
    await viewer.getByRole('tab', { name: 'Clips' }).click();
    await expect(getText(viewer, 'No clips yet')).toBeVisible();
});

test('a parent watches in the app, and is offered the replay afterwards', async ({ page }) => {
    await openApp(viewer, await createParent(game.coach), `/game/${game.gameId}`);
    await expectFramesToAdvance(viewer.locator('video'));

    await waitForRecording(game);
    await endStream(page);
    await viewer.getByRole('button', { name: /^Watch the replay/ }).click();
    await expect(getText(viewer, 'Team only')).toBeVisible();
});
