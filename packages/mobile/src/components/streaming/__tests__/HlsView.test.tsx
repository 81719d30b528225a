import { act, render } from '@testing-library/react-native';
import { HlsView } from '../HlsView';

let mockPlayer;
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));

const onDelayChange = jest.fn();
let view;

beforeEach(async () => {
    const { EventEmitter } = require('expo');
    mockPlayer = Object.assign(new EventEmitter(), { status: 'readyToPlay', play: jest.fn() });
    onDelayChange.mockClear();
    view = await render(<HlsView uri="https://api.test/live.m3u8" isMuted onDelayChange={onDelayChange} />);
});

test('reports the typical delay until the player has measured one', () => {
    expect(onDelayChange).toHaveBeenLastCalledWith(7_000);
});

test.each([
    [11.4, 11_000],
    [null, 7_000],
    [-20, 7_000],
    [3_600, 7_000],
])('reports currentOffsetFromLive=%s as delayMs=%i', async (currentOffsetFromLive, expectedDelayMs) => {
    await act(() => mockPlayer.emit('timeUpdate', { currentOffsetFromLive }));
    expect(onDelayChange).toHaveBeenLastCalledWith(expectedDelayMs);
});

test('reports no delay once it is unmounted', async () => {
    await view.unmount();
    expect(onDelayChange).toHaveBeenLastCalledWith(0);
});
