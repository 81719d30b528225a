import { PEER_CONNECT_TIMEOUT_MS } from '../connectPeer';
import { watchStream } from '../watchStream';
import { createFakeNetwork } from './fakeNetwork';

jest.useFakeTimers();

async function startViewer(overrides = {}) {
    const options = { ...createFakeNetwork(), onChange: jest.fn(), ...overrides };
    watchStream(options);
    await jest.advanceTimersByTimeAsync(0);
    return options;
}

test('plays over WebRTC when it connects', async () => {
    const { onChange } = await startViewer();
    expect(onChange).toHaveBeenLastCalledWith({ mode: 'webRtc', stream: 'remoteStream' });
});

test('falls back to HLS when no connection opens before the timeout', async () => {
    const { onChange } = await startViewer({ sendOffer: () => new Promise(() => {}) });
    await jest.advanceTimersByTimeAsync(PEER_CONNECT_TIMEOUT_MS);
    expect(onChange).toHaveBeenLastCalledWith({ mode: 'hls' });
});

test('falls back to HLS in a browser without WebRTC', async () => {
    const createPeerConnection = () => {
        throw new ReferenceError('RTCPeerConnection is not defined');
    };
    const { onChange } = await startViewer({ createPeerConnection });
    expect(onChange).toHaveBeenLastCalledWith({ mode: 'hls' });
});

test('reopens a lost connection instead of falling back', async () => {
    const { peers, onChange } = await startViewer();
    peers[0].setConnectionState('failed');
    await jest.advanceTimersByTimeAsync(1_000);
    expect(onChange.mock.calls.map(([{ mode }]) => mode)).toEqual(['webRtc', 'connecting', 'webRtc']);
});
