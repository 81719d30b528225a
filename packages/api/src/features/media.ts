import type { Dependencies } from '../dependencies';
import { mediaJobs } from '../jobs/media.jobs';
import { albumRoutes } from '../routes/media/album.routes';
import { mediaRoutes } from '../routes/media/media.routes';
import { isFfmpegAvailable } from '../services/media/ffmpeg';
import type { Feature, StopFeature } from './types';

async function reportMissingFfmpeg({ config, logger }: Dependencies): Promise<StopFeature> {
    if (!(await isFfmpegAvailable(config))) {
        logger.warn(
            `ffmpeg is not available (FFMPEG_PATH=${config.FFMPEG_PATH}, FFPROBE_PATH=${config.FFPROBE_PATH}). ` +
                'Video uploads are refused until it is installed; photos still work.'
        );
    }
    return () => undefined;
}

export const mediaFeature: Feature = { routes: [...mediaRoutes, ...albumRoutes], jobs: mediaJobs, start: reportMissingFfmpeg };
