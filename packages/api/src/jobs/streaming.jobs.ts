import { cutClipJobType } from '../services/streaming/clip.service';
import { cutClip } from '../services/streaming/clipCut.service';
import { syncClipsJobType } from '../services/streaming/clipQueue';
import { syncClips } from '../services/streaming/clipSync.service';
import { deleteExpiredRecordings } from '../services/streaming/recording.service';
import { defineJob, type Job } from './defineJob';

export const streamingJobs: Job[] = [
    defineJob(syncClipsJobType, syncClips),
    defineJob(cutClipJobType, cutClip),
    { name: 'deleteExpiredRecordings', cronPattern: '*/10 * * * *', run: deleteExpiredRecordings },
];
