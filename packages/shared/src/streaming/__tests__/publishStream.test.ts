import { RequestError } from '../../api/client';
import { rateConnection } from '../connectionQuality';
import { publishStream } from '../publishStream';
import { createFakeNetwork } from './fakeNetwork';

const H264 = { mimeType: 'video/H264' };
const VP8 = { mimeType: 'video/VP8' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startPublisher(videoCodecs = [VP8, H264]) {
    const options = {
        ...createFakeNetwork(),
        cameraStream: { getTracks: () => [{ kind: 'video', enabled: true }] },
        videoCodecs,
        onStatusChange: jest.fn(),
        onQualityChange: jest.fn(),
        onEnded: jest.fn(),
    };
    const stopPublishing = publishStream(options);
    await jest.advanceTimersByTimeAsync(0);
    return { ...options, stopPublishing };
}

function dropConnection(publisher, error = new Error('network is unreachable')) {
    publisher.sendOffer.mockRejectedValue(error);
    publisher.peers.at(-1).setConnectionState('disconnected');
}

test('offers only H.264', async () => {
    const { peers } = await startPublisher();
    expect(peers[0].preferredCodecs).toEqual([H264]);
});

test('ends at once on a device without H.264', async () => {
    const { onEnded } = await startPublisher([VP8]);
    expect(onEnded).toHaveBeenCalledWith('unsupportedCodec');
});

test('reconnects for 60 s after a drop and then ends', async () => {
    const publisher = await startPublisher();
    dropConnection(publisher);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(publisher.onStatusChange).toHaveBeenLastCalledWith('reconnecting');
    expect(publisher.onEnded).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(publisher.onEnded).toHaveBeenCalledWith('timedOut');
    expect(jest.getTimerCount()).toBe(0);
});

test('stays live past the 60 s limit once the network is back', async () => {
    const publisher = await startPublisher();
    dropConnection(publisher);
    await jest.advanceTimersByTimeAsync(50_000);
    publisher.sendOffer.mockResolvedValue('v=0');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(publisher.onStatusChange).toHaveBeenLastCalledWith('live');
    expect(publisher.onEnded).not.toHaveBeenCalled();
});

test('does not retry after the permission to stream is withdrawn', async () => {
    const publisher = await startPublisher();
    dropConnection(publisher, new RequestError(403, { code: 'FORBIDDEN', message: '' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(publisher.onEnded).toHaveBeenCalledWith('forbidden');
});

test('stopping closes the connection and leaves no timer', async () => {
    const { peers, stopPublishing } = await startPublisher();
    stopPublishing();
    expect(peers[0].connectionState).toBe('closed');
    expect(jest.getTimerCount()).toBe(0);
});

test.each([
    ['good', 0.05, 300_000, 'none'],
    ['fair', 0.05, 900_000, 'bandwidth'],
    ['poor', 0.05, 300_000, 'bandwidth'],
    ['poor', 1.2, 2_500_000, 'none'],
])('rates %s at %d s round trip and %d bit/s, limited by %s', (expectedQuality, roundTripSec, bitrate, qualityLimitationReason) => {
    const entries = [
        { type: 'candidate-pair', nominated: true, currentRoundTripTime: roundTripSec, availableOutgoingBitrate: bitrate },
        { type: 'outbound-rtp', qualityLimitationReason },
    ];
    expect(rateConnection(entries)).toBe(expectedQuality);
});
