import { createTestTeam } from '../support/factories';
import { createTestAlbum, createTestMedia, getMediaPath, listTeamMedia } from '../support/media';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;
let album;
let albumPath;

beforeEach(async () => {
    team = await createTestTeam(context);
    album = await createTestAlbum(team);
    albumPath = `${team.path}/albums/${album.id}`;
});

async function listAlbums(query = {}) {
    return (await team.parent.get(`${team.path}/albums`).query(query).expect(200)).body;
}

test('counts the items of each album and of the team', async () => {
    await createTestMedia(context, team, { albumId: album.id });
    await createTestMedia(context, team);
    expect(await listAlbums()).toMatchObject({ mediaCount: 2, items: [{ title: 'Opening Day', mediaCount: 1 }] });
});

test('pages run from newest to oldest and are not shifted by a new album', async () => {
    for (const title of ['Practices', 'Playoffs']) await createTestAlbum(team, title);
    const firstPage = await listAlbums({ limit: 2 });
    await createTestAlbum(team, 'Party');
    const secondPage = await listAlbums({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(['Playoffs', 'Practices', 'Opening Day']);
    expect(secondPage.nextCursor).toBeNull();
});

test.each([{ limit: 101 }, { cursor: '1e30' }])('refuses the query %j', async (query) => {
    expect((await team.parent.get(`${team.path}/albums`).query(query)).status).toBe(400);
});

test('gets one album with its count and cover', async () => {
    const media = await createTestMedia(context, team, { albumId: album.id });
    const { body } = await team.parent.get(albumPath).expect(200);
    expect(body).toMatchObject({ title: 'Opening Day', mediaCount: 1, coverUrl: media.thumbUrl, canEdit: false });
});

describe('the cover', () => {
    let older;
    let newer;

    beforeEach(async () => {
        older = await createTestMedia(context, team, { albumId: album.id });
        newer = await createTestMedia(context, team, { albumId: album.id });
    });

    const getCoverUrl = async () => (await listAlbums()).items[0].coverUrl;

    test('is the newest item by default', async () => {
        expect(await getCoverUrl()).toBe(newer.thumbUrl);
    });

    test('is the chosen item', async () => {
        await team.coach.put(`${albumPath}/cover`, { mediaId: older.id }).expect(204);
        expect(await getCoverUrl()).toBe(older.thumbUrl);
    });

    test('returns to the newest item when the chosen one leaves the album', async () => {
        await team.coach.put(`${albumPath}/cover`, { mediaId: older.id }).expect(204);
        await team.coach.put(getMediaPath(older), { albumId: null }).expect(200);
        expect(await getCoverUrl()).toBe(newer.thumbUrl);
    });
});

test('a parent renames an album that they created', async () => {
    const { id } = await createTestAlbum(team, 'Party', team.parent);
    await team.parent.put(`${team.path}/albums/${id}`, { title: 'Team party' }).expect(200);
    expect((await listAlbums()).items.map(({ title }) => title)).toContain('Team party');
});

test.each(['put', 'delete'])('%s of a coach’s album is refused to a parent', async (method) => {
    expect((await team.parent[method](albumPath, { title: 'Mine' })).status).toBe(403);
});

test('another team’s album is 404', async () => {
    const otherTeam = await createTestTeam(context);
    expect((await otherTeam.coach.delete(`${otherTeam.path}/albums/${album.id}`)).status).toBe(404);
});

test('deleting an album keeps its media', async () => {
    await createTestMedia(context, team, { albumId: album.id });
    await team.coach.delete(albumPath).expect(204);
    expect((await listTeamMedia(team)).items).toMatchObject([{ albumId: null, status: 'ready' }]);
});

test('refuses a blank title', async () => {
    expect((await team.coach.post(`${team.path}/albums`, { title: ' ' })).status).toBe(400);
});
