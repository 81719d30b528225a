import { randomUUID } from 'node:crypto';
import { MAXIMUM_CAPTION_LENGTH } from '@homestand/shared/schemas/media';
import type { Dependencies } from '../../dependencies';
import { announceMedia } from './announceMedia';
import { filterTeamPlayerIds } from './media.service';
import { getMediaFileKey, removeMediaFiles } from './mediaFiles';
import { createVideoThumbnail, probeVideo } from './videoFiles';

interface HighlightDetails {
    /** Truncated to `MAXIMUM_CAPTION_LENGTH`. */
    caption: string;
    /** Ids that are not on the team's roster, such as an opponent's, are ignored. */
    playerIds: string[];
}

interface HighlightVideo extends HighlightDetails {
    teamId: string;
    /** An MP4 written with `H264_AAC_OUTPUT_ARGUMENTS` into a temporary directory of the media storage. It is moved. */
    sourcePath: string;
    uploaderId?: string | null;
}

async function resolveHighlightDetails(
    { database }: Dependencies,
    teamId: string,
    { caption, playerIds }: HighlightDetails
): Promise<HighlightDetails> {
    return { caption: caption.slice(0, MAXIMUM_CAPTION_LENGTH), playerIds: await filterTeamPlayerIds(database, teamId, playerIds) };
}

/** Adds a video that the server made to the highlight feed, ready to play. Returns its mediaId. */
export async function registerHighlightVideo(dependencies: Dependencies, video: HighlightVideo): Promise<string> {
    const { config, database, clock, mediaStorage } = dependencies;
    const { teamId, sourcePath, uploaderId = null } = video;
    const { durationSec } = await probeVideo(config, sourcePath);
    const thumbnailPath = `${sourcePath}.thumbnail`;
    await createVideoThumbnail(config, sourcePath, thumbnailPath);
    const details = await resolveHighlightDetails(dependencies, teamId, video);
    const media = { ...details, id: randomUUID(), teamId, uploaderId, durationSec, kind: 'video', isHighlight: true } as const;

    try {
        await mediaStorage.saveFile(getMediaFileKey(media.id, 'full'), sourcePath);
        await mediaStorage.saveFile(getMediaFileKey(media.id, 'thumbnail'), thumbnailPath);
        await database
            .insertInto('media')
            .values({ ...media, status: 'ready', createdAt: clock.now().toISOString() })
            .execute();
    } catch (error) {
        await removeMediaFiles(dependencies, [media.id]);
        throw error;
    }
    await announceMedia(dependencies, media);
    return media.id;
}

/** Replaces the caption and tags. Does nothing if the item has been deleted. */
export async function updateHighlightVideo(dependencies: Dependencies, mediaId: string, details: HighlightDetails): Promise<void> {
    const { database, realtime } = dependencies;
    const media = await database.selectFrom('media').select('teamId').where('id', '=', mediaId).executeTakeFirst();
    if (!media) return;
    const changes = await resolveHighlightDetails(dependencies, media.teamId, details);
    await database.updateTable('media').set(changes).where('id', '=', mediaId).execute();
    realtime.emit(`team:${media.teamId}`, 'team:changed', { teamId: media.teamId });
}
