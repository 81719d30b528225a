import { CUT_CLIP_JOB } from '../services/streaming/clip.service';
import { cutClip } from '../services/streaming/clipCut.service';
import { SYNC_CLIPS_JOB } from '../services/streaming/clipQueue';
import { syncClips } from '../services/streaming/clipSync.service';
import { deleteExpiredRecordings } from '../services/streaming/recording.service';
import { defineJob, type Job } from './defineJob';

export const streamingJobs: Job[] = [
    defineJob(SYNC_CLIPS_JOB, syncClips),
    defineJob(CUT_CLIP_JOB, cutClip),
    { name: 'deleteExpiredRecordings', cronPattern: '*/10 * * * *', run: deleteExpiredRecordings },
];
