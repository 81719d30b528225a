import type { MediaDetails } from '@homestand/shared/schemas/media';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Media as MediaTable } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { emitClipChange } from '../streaming/clip.service';
import type { Media, MediaListQuery, MediaPage } from './mediaSchemas';
import { createMediaUrl } from './mediaUrls';
import { splitPage } from './pagination';
import { assertCanEdit, canActorEdit } from './permissions';

type MediaRow = Selectable<MediaTable> & { uploaderName: string | null };
type MediaFilter = Partial<Omit<MediaListQuery, 'teamId'>> & { id?: string; limit: number };

function selectMediaRows(database: Database, teamId: string, filter: MediaFilter): Promise<MediaRow[]> {
    let query = database
        .selectFrom('media')
        .leftJoin('users', 'users.id', 'media.uploaderId')
        .selectAll('media')
        .select('users.displayName as uploaderName')
        .where('teamId', '=', teamId);
    if (filter.id) query = query.where('media.id', '=', filter.id);
    if (filter.albumId) query = query.where('albumId', '=', filter.albumId);
    if (filter.playerId) query = query.where('playerIds', '@>', [[filter.playerId]]);
    if (filter.isHighlight) query = query.where('isHighlight', '=', true).where('status', '=', 'ready');
    if (filter.cursor) query = query.where('seq', '<', filter.cursor);
    return query.orderBy('seq', 'desc').limit(filter.limit).execute();
}

function convertToMedia(dependencies: Dependencies, actor: MemberActor, row: MediaRow): Media {
    const isReady = row.status === 'ready';
    return {
        ...row,
        url: isReady ? createMediaUrl(dependencies, row.id, 'full') : null,
        thumbUrl: isReady ? createMediaUrl(dependencies, row.id, 'thumbnail') : null,
        canEdit: canActorEdit(actor, row.uploaderId),
    };
}

/** Lists one page, newest first. */
export async function listMedia(dependencies: Dependencies, actor: MemberActor, query: MediaListQuery): Promise<MediaPage> {
    const selectedRows = await selectMediaRows(dependencies.database, actor.teamId, { ...query, limit: query.limit + 1 });
    const { rows, nextCursor } = splitPage(selectedRows, query.limit);
    return { items: rows.map((row) => convertToMedia(dependencies, actor, row)), nextCursor };
}

export async function getMedia(dependencies: Dependencies, actor: MemberActor, mediaId: string): Promise<Media> {
    const [row] = await selectMediaRows(dependencies.database, actor.teamId, { id: mediaId, limit: 1 });
    if (!row) throw createNotFoundError('mediaId', mediaId);
    return convertToMedia(dependencies, actor, row);
}

/** Returns those of `playerIds` that belong to the team, once each, by jersey number. */
export async function filterTeamPlayerIds(database: Database, teamId: string, playerIds: string[]): Promise<string[]> {
    if (playerIds.length === 0) return [];
    const query = database.selectFrom('players').select('id').where('teamId', '=', teamId).where('id', 'in', playerIds);
    return (await query.orderBy('jersey').execute()).map(({ id }) => id);
}

/** Returns the column values for `details`, or throws 404. The album cannot be deleted until `transaction` ends. */
export async function resolveMediaDetails(
    transaction: Database,
    { teamId, kind }: Pick<Media, 'teamId' | 'kind'>,
    { albumId, caption, isHighlight, playerIds }: MediaDetails
): Promise<MediaDetails> {
    if (albumId) {
        await transaction
            .selectFrom('albums')
            .select('id')
            .where((expression) => expression.and({ id: albumId, teamId }))
            .forKeyShare()
            .executeTakeFirstOrThrow(() => new ApiError(404, 'ALBUM_NOT_FOUND', `albumId=${albumId} does not exist`));
    }
    const teamPlayerIds = await filterTeamPlayerIds(transaction, teamId, playerIds);
    const unknownPlayerId = playerIds.find((playerId) => !teamPlayerIds.includes(playerId));
    if (unknownPlayerId) throw createNotFoundError('playerId', unknownPlayerId);
    return { albumId, caption, isHighlight: isHighlight && kind === 'video', playerIds: teamPlayerIds };
}

export async function updateMedia(
    dependencies: Dependencies,
    actor: MemberActor,
    mediaId: string,
    details: MediaDetails
): Promise<Media> {
    const media = await getMedia(dependencies, actor, mediaId);
    assertCanEdit(media);
    return dependencies.database.transaction().execute(async (transaction) => {
        const changes = await resolveMediaDetails(transaction, media, details);
        await transaction.updateTable('media').set(changes).where('id', '=', mediaId).execute();
        return { ...media, ...changes };
    });
}

/** A trigger on the table enqueues the removal of the files, here and in every cascade. */
export async function deleteMediaRows(database: Database, mediaIds: string[]): Promise<void> {
    if (mediaIds.length > 0) await database.deleteFrom('media').where('id', 'in', mediaIds).execute();
}

export async function deleteMedia(dependencies: Dependencies, actor: MemberActor, mediaId: string): Promise<void> {
    assertCanEdit(await getMedia(dependencies, actor, mediaId));
    const clip = await dependencies.database.selectFrom('clips').select('gameId').where('mediaId', '=', mediaId).executeTakeFirst();
    await deleteMediaRows(dependencies.database, [mediaId]);
    if (clip) await emitClipChange(dependencies, actor.teamId, clip.gameId);
}

/** Deletes the user's uploads in every team. Call it before deleting the user, which sets `uploaderId` to null. */
export async function deleteUserMedia(database: Database, userId: string): Promise<void> {
    await database.deleteFrom('media').where('uploaderId', '=', userId).execute();
}
