import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { getMedia } from './media.service';
import type { Album, AlbumList } from './mediaSchemas';
import { createMediaUrl } from './mediaUrls';
import { assertCanEdit, canActorEdit } from './permissions';

const MAXIMUM_ALBUM_COUNT = 200;

/** Newest first. The cover is the chosen item while that is in the album, and otherwise the newest one that is ready. */
async function selectAlbums(dependencies: Dependencies, actor: MemberActor, albumId?: string): Promise<Album[]> {
    let query = dependencies.database
        .selectFrom('albums')
        .select(['id', 'title', 'createdAt', 'creatorId'])
        .select(({ selectFrom, fn }) => {
            const albumMedia = selectFrom('media').whereRef('media.albumId', '=', 'albums.id');
            const readyIds = albumMedia.select('media.id').where('status', '=', 'ready');
            const chosenId = readyIds.whereRef('media.id', '=', 'albums.coverMediaId');
            return [
                albumMedia
                    .select(sql<number>`count(*)`.as('count'))
                    .$asScalar()
                    .$notNull()
                    .as('mediaCount'),
                fn.coalesce(chosenId, readyIds.orderBy('seq', 'desc').limit(1)).$castTo<string | null>().as('coverMediaId'),
            ];
        })
        .where('teamId', '=', actor.teamId);
    if (albumId) query = query.where('id', '=', albumId);
    return (await query.orderBy('createdAt', 'desc').orderBy('title').execute()).map((row) => ({
        ...row,
        coverUrl: row.coverMediaId && createMediaUrl(dependencies, row.coverMediaId, 'thumbnail'),
        canEdit: canActorEdit(actor, row.creatorId),
    }));
}

async function getEditableAlbum(dependencies: Dependencies, actor: MemberActor, albumId: string): Promise<Album> {
    const [album] = await selectAlbums(dependencies, actor, albumId);
    if (!album) throw createNotFoundError('albumId', albumId);
    assertCanEdit(album);
    return album;
}

async function countTeamRows({ database }: Dependencies, table: 'albums' | 'media', teamId: string): Promise<number> {
    const query = database.selectFrom(table).select(sql<number>`count(*)`.as('rowCount'));
    return (await query.where('teamId', '=', teamId).executeTakeFirstOrThrow()).rowCount;
}

export async function listAlbums(dependencies: Dependencies, actor: MemberActor): Promise<AlbumList> {
    return {
        albums: await selectAlbums(dependencies, actor),
        mediaCount: await countTeamRows(dependencies, 'media', actor.teamId),
    };
}

export async function createAlbum(dependencies: Dependencies, actor: MemberActor, title: string): Promise<Album> {
    const { teamId, userId } = actor;
    if ((await countTeamRows(dependencies, 'albums', teamId)) >= MAXIMUM_ALBUM_COUNT) {
        throw new ApiError(409, 'TOO_MANY_ALBUMS', `teamId=${teamId} has MAXIMUM_ALBUM_COUNT=${MAXIMUM_ALBUM_COUNT} albums`);
    }
    const album = await dependencies.database
        .insertInto('albums')
        .values({ teamId, title, creatorId: userId, createdAt: dependencies.clock.now().toISOString() })
        .returningAll()
        .executeTakeFirstOrThrow();
    return { ...album, mediaCount: 0, coverUrl: null, canEdit: true };
}

export async function renameAlbum(dependencies: Dependencies, actor: MemberActor, albumId: string, title: string): Promise<Album> {
    const album = await getEditableAlbum(dependencies, actor, albumId);
    await dependencies.database.updateTable('albums').set({ title }).where('id', '=', albumId).execute();
    return { ...album, title };
}

export async function setAlbumCover(
    dependencies: Dependencies,
    actor: MemberActor,
    albumId: string,
    mediaId: string
): Promise<void> {
    await getEditableAlbum(dependencies, actor, albumId);
    const media = await getMedia(dependencies, actor, mediaId);
    if (media.albumId !== albumId) throw new ApiError(404, 'NOT_FOUND', `mediaId=${mediaId} is not in albumId=${albumId}`);
    await dependencies.database.updateTable('albums').set({ coverMediaId: mediaId }).where('id', '=', albumId).execute();
}

/** The album's media stays, without an album. */
export async function deleteAlbum(dependencies: Dependencies, actor: MemberActor, albumId: string): Promise<void> {
    await getEditableAlbum(dependencies, actor, albumId);
    await dependencies.database.deleteFrom('albums').where('id', '=', albumId).execute();
}
