import type { Schemas } from '@homestand/shared/api/types';
import {
    MAXIMUM_PHOTO_MEGABYTES,
    MAXIMUM_VIDEO_DURATION_SEC,
    MAXIMUM_VIDEO_MEGABYTES,
    type MediaLimitCode,
} from '@homestand/shared/media/limits';
import { Duration } from 'luxon';

const MAXIMUM_VIDEO_MINUTES = MAXIMUM_VIDEO_DURATION_SEC / 60;

export const KIND_NAMES: Record<Schemas['Media']['kind'], string> = { photo: 'Photo', video: 'Video' };

export const LIMITS_HINT = `Photos up to ${MAXIMUM_PHOTO_MEGABYTES}\u00a0MB.\nVideos up to ${MAXIMUM_VIDEO_MINUTES} minutes and ${MAXIMUM_VIDEO_MEGABYTES}\u00a0MB.`;

export const LIMIT_MESSAGES: Record<MediaLimitCode, string> = {
    PHOTO_TOO_LARGE: `Photos can be up to ${MAXIMUM_PHOTO_MEGABYTES}\u00a0MB.`,
    VIDEO_TOO_LARGE: `Videos can be up to ${MAXIMUM_VIDEO_MEGABYTES}\u00a0MB. Trim it and add it again.`,
    VIDEO_TOO_LONG: `Videos can be up to ${MAXIMUM_VIDEO_MINUTES} minutes long. Trim it and add it again.`,
};

/** Returns "1:05". */
export function formatDuration(durationSec: number): string {
    return Duration.fromObject({ seconds: Math.max(1, Math.round(durationSec)) }).toFormat('m:ss');
}

/** Returns "Photo: Opening day", or "Photo" without a caption. */
export function formatMediaLabel({ kind, caption }: Pick<Schemas['Media'], 'kind' | 'caption'>): string {
    return caption ? `${KIND_NAMES[kind]}: ${caption}` : KIND_NAMES[kind];
}
