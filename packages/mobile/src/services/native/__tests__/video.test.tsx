import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as ScreenOrientation from 'expo-screen-orientation';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import { nativeVideoServices } from '../video';

jest.mock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));
jest.mock('expo-screen-orientation', () => ({ OrientationLock: { LANDSCAPE: 5 }, lockAsync: jest.fn(), unlockAsync: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
    mediaDevices: { getUserMedia: jest.fn() },
    RTCPeerConnection: jest.fn(),
    RTCView: () => null,
}));

const { StreamView } = nativeVideoServices;

let audioTrack;
let videoTrack;
let stream;

beforeEach(() => {
    jest.clearAllMocks();
    audioTrack = { enabled: true, stop: jest.fn() };
    videoTrack = { applyConstraints: jest.fn(), stop: jest.fn() };
    stream = {
        getTracks: () => [audioTrack, videoTrack],
        getAudioTracks: () => [audioTrack],
        getVideoTracks: () => [videoTrack],
        toURL: () => 'stream-tag',
        release: jest.fn(),
    };
    mediaDevices.getUserMedia.mockResolvedValue(stream);
});

test.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
])('camera granted=%s and microphone granted=%s gives %s', async (isCameraGranted, isMicrophoneGranted, expectedResult) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: isCameraGranted });
    Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: isMicrophoneGranted });
    expect(await nativeVideoServices.requestCapturePermission()).toBe(expectedResult);
});

test('opens the back camera at 720p with sound', async () => {
    await nativeVideoServices.openBroadcastCamera('back');
    expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({
        audio: true,
        video: { width: 1280, height: 720, frameRate: 30, facingMode: 'environment' },
    });
});

test('flips the camera on the same track', async () => {
    const camera = await nativeVideoServices.openBroadcastCamera('back');
    await camera.setFacing('front');
    expect(videoTrack.applyConstraints).toHaveBeenCalledWith(expect.objectContaining({ facingMode: 'user', height: 720 }));
});

test('closing releases the camera and the microphone', async () => {
    (await nativeVideoServices.openBroadcastCamera('back')).close();
    expect([audioTrack.stop, videoTrack.stop, stream.release].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
});

test('uses no STUN or TURN server', () => {
    nativeVideoServices.createPeerConnection();
    expect(RTCPeerConnection).toHaveBeenCalledWith(expect.objectContaining({ iceServers: [] }));
});

test('shows a received stream without its sound while muted', () => {
    render(<StreamView stream={stream} isMuted />);
    expect(screen.UNSAFE_getByType(RTCView).props.streamURL).toBe('stream-tag');
    expect(audioTrack.enabled).toBe(false);
});

test("showing the camera's own stream leaves a muted microphone muted", () => {
    audioTrack.enabled = false;
    render(<StreamView stream={stream} />);
    expect(audioTrack.enabled).toBe(false);
});

test('locks and unlocks landscape', async () => {
    await nativeVideoServices.setLandscapeLock(true);
    await nativeVideoServices.setLandscapeLock(false);
    expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(ScreenOrientation.OrientationLock.LANDSCAPE);
    expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(1);
});
