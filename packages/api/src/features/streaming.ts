import { streamingJobs } from '../jobs/streaming.jobs';
import { clipRoutes } from '../routes/streaming/clip.routes';
import { playbackRoutes } from '../routes/streaming/playback.routes';
import { spectatorVideoRoutes } from '../routes/streaming/spectatorVideo.routes';
import { streamRoutes } from '../routes/streaming/stream.routes';
import { startStreaming } from '../streaming/startStreaming';
import type { Feature } from './types';

export const streamingFeature: Feature = {
    routes: [...streamRoutes, ...playbackRoutes, ...clipRoutes, ...spectatorVideoRoutes],
    jobs: streamingJobs,
    start: startStreaming,
};
