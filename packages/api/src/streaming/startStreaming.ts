import type { Dependencies } from '../dependencies';
import type { StopFeature } from '../features/types';
import { isFfmpegAvailable } from '../services/media/ffmpeg';
import { monitorStreams } from './monitorStreams';
import { superviseMediaMtx } from './superviseMediaMtx';

export async function startStreaming(dependencies: Dependencies): Promise<StopFeature> {
    const { config, logger } = dependencies;
    const abortController = new AbortController();
    const tasks: Promise<void>[] = [];
    if (config.STREAMING_MODE === 'run') {
        tasks.push(monitorStreams(dependencies, abortController.signal));
        if (await isFfmpegAvailable(config)) tasks.push(superviseMediaMtx(dependencies, abortController.signal));
        else logger.warn(`live video is off: cannot run FFMPEG_PATH=${config.FFMPEG_PATH}`);
    }
    return async () => {
        abortController.abort();
        await Promise.all(tasks);
    };
}
