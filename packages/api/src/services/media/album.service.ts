import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Albums as AlbumTable } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { getMedia } from './media.service';
import type { Album, AlbumPage } from './mediaSchemas';
import { createMediaUrl } from './mediaUrls';
import { splitPage, type PageQuery } from './pagination';
import { assertCanEdit, canActorEdit } from './permissions';

type AlbumRow = Omit<Selectable<AlbumTable>, 'teamId'>;

const MEDIA_COUNT = sql<number>`count(*)`.as('mediaCount');

/** The cover is the chosen item while that is in the album, and otherwise the newest one that is ready. */
function selectAlbumRows(database: Database, teamId: string, filter: PageQuery & { id?: string }): Promise<AlbumRow[]> {
    let query = database
        .selectFrom('albums')
        .select(['id', 'seq', 'title', 'createdAt', 'creatorId'])
        .select(({ selectFrom, fn }) => {
            const readyIds = selectFrom('media')
                .select('media.id')
                .whereRef('media.albumId', '=', 'albums.id')
                .where('status', '=', 'ready');
            const chosenId = readyIds.whereRef('media.id', '=', 'albums.coverMediaId');
            const newestId = readyIds.orderBy('media.seq', 'desc').limit(1);
            return fn.coalesce(chosenId, newestId).$castTo<string | null>().as('coverMediaId');
        })
        .where('teamId', '=', teamId);
    if (filter.id) query = query.where('id', '=', filter.id);
    if (filter.cursor) query = query.where('seq', '<', filter.cursor);
    return query.orderBy('seq', 'desc').limit(filter.limit).execute();
}

/** Counts in one grouped query. A subquery for each album scans the whole table when most items are in one album. */
async function convertToAlbums(dependencies: Dependencies, actor: MemberActor, rows: AlbumRow[]): Promise<Album[]> {
    if (rows.length === 0) return [];
    const albumIds = rows.map(({ id }) => id);
    const query = dependencies.database.selectFrom('media').select(['albumId', MEDIA_COUNT]).where('albumId', 'in', albumIds);
    const counts = await query.groupBy('albumId').execute();
    return rows.map((row) => ({
        ...row,
        mediaCount: counts.find(({ albumId }) => albumId === row.id)?.mediaCount ?? 0,
        coverUrl: row.coverMediaId && createMediaUrl(dependencies, row.coverMediaId, 'thumbnail'),
        canEdit: canActorEdit(actor, row.creatorId),
    }));
}

/** Lists one page, newest first. */
export async function listAlbums(dependencies: Dependencies, actor: MemberActor, query: PageQuery): Promise<AlbumPage> {
    const { database } = dependencies;
    const selectedRows = await selectAlbumRows(database, actor.teamId, { ...query, limit: query.limit + 1 });
    const { rows, nextCursor } = splitPage(selectedRows, query.limit);
    const [items, { mediaCount }] = await Promise.all([
        convertToAlbums(dependencies, actor, rows),
        database.selectFrom('media').select(MEDIA_COUNT).where('teamId', '=', actor.teamId).executeTakeFirstOrThrow(),
    ]);
    return { items, nextCursor, mediaCount };
}

export async function getAlbum(dependencies: Dependencies, actor: MemberActor, albumId: string): Promise<Album> {
    const rows = await selectAlbumRows(dependencies.database, actor.teamId, { id: albumId, limit: 1 });
    const [album] = await convertToAlbums(dependencies, actor, rows);
    if (!album) throw createNotFoundError('albumId', albumId);
    return album;
}

async function getEditableAlbum(dependencies: Dependencies, actor: MemberActor, albumId: string): Promise<Album> {
    const album = await getAlbum(dependencies, actor, albumId);
    assertCanEdit(album);
    return album;
}

export async function createAlbum(dependencies: Dependencies, actor: MemberActor, title: string): Promise<Album> {
    const { teamId, userId } = actor;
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
