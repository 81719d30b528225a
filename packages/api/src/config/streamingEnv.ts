import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export const streamingEnvShape = {
    /** `run` starts MediaMTX and suits exactly one process. `connect` uses the one that another process on this machine runs. */
    STREAMING_MODE: z.enum(['run', 'connect', 'off']).default('run'),
    MEDIAMTX_PATH: z.string().default('mediamtx'),
    /** These three listen on loopback only. */
    MEDIAMTX_API_PORT: portSchema.default(9997),
    MEDIAMTX_SIGNALING_PORT: portSchema.default(8889),
    MEDIAMTX_RTSP_PORT: portSchema.default(8554),
    /** The one port that phones and spectators reach without passing through Express. */
    WEBRTC_PORT: portSchema.default(8189),
    WEBRTC_TRANSPORT: z.enum(['tcp', 'udp']).default('tcp'),
    /** Without it, `WEBRTC_PORT` listens on every interface. */
    WEBRTC_LISTEN_ADDRESS: z.ipv4().optional(),
    /** Without it, clients try the host of `PUBLIC_URL` and the address of every interface. */
    WEBRTC_PUBLIC_HOST: z.string().optional(),
    RECORDING_RETENTION_DAYS: z.coerce.number().int().min(1).max(3650).default(14),
};
