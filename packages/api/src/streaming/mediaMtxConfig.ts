import { createHash, createHmac } from 'node:crypto';
import type { Config } from '../config/env';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** `recorder` can only read, because its password appears in ffmpeg's arguments. */
type MediaMtxUser = 'server' | 'recorder';

/** Derived from the signing secret, so that every server process knows it. */
export function getMediaMtxPassword(config: Config, user: MediaMtxUser): string {
    return createHmac('sha256', config.SIGNING_SECRET).update(`mediamtx:${user}`).digest('hex');
}

function createUserEntry(config: Config, user: MediaMtxUser, actions: string[]): object {
    const passwordHash = createHash('sha256').update(getMediaMtxPassword(config, user)).digest('base64');
    return { user, pass: `sha256:${passwordHash}`, ips: [LOOPBACK_ADDRESS], permissions: actions.map((action) => ({ action })) };
}

/** The settings of MediaMTX 1.17.1. It accepts only this server's credentials, so Express authorizes every publish and read. */
export function createMediaMtxConfig(config: Config): object {
    const mediaAddress = `${config.WEBRTC_LISTEN_ADDRESS ?? ''}:${config.WEBRTC_PORT}`;
    return {
        logLevel: 'warn',
        authMethod: 'internal',
        authInternalUsers: [
            createUserEntry(config, 'server', ['api', 'publish', 'read']),
            createUserEntry(config, 'recorder', ['read']),
        ],
        api: true,
        apiAddress: `${LOOPBACK_ADDRESS}:${config.MEDIAMTX_API_PORT}`,
        rtspAddress: `${LOOPBACK_ADDRESS}:${config.MEDIAMTX_RTSP_PORT}`,
        rtspTransports: ['tcp'],
        webrtcAddress: `${LOOPBACK_ADDRESS}:${config.MEDIAMTX_SIGNALING_PORT}`,
        webrtcLocalTCPAddress: config.WEBRTC_TRANSPORT === 'tcp' ? mediaAddress : '',
        webrtcLocalUDPAddress: config.WEBRTC_TRANSPORT === 'udp' ? mediaAddress : '',
        webrtcIPsFromInterfaces: !config.WEBRTC_PUBLIC_HOST,
        webrtcAdditionalHosts: [config.WEBRTC_PUBLIC_HOST ?? new URL(config.PUBLIC_URL).hostname],
        webrtcICEServers2: [],
        // The default of 2 s drops the video track of a phone whose encoder starts slowly.
        webrtcTrackGatherTimeout: '10s',
        hls: false,
        rtmp: false,
        srt: false,
        // A path is named after its game. A reconnecting phone replaces its own stale connection.
        paths: { all_others: { overridePublisher: true } },
    };
}
