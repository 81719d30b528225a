import { randomUUID } from 'node:crypto';
import { createTestPlayer, createTestTeam } from '../support/factories';
import { createTestAlbum, createTestMedia, getMediaPath, listTeamMedia, postMedia } from '../support/media';
import { generatePhoto } from '../support/mediaFiles';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

async function listCaptions(query) {
    return (await listTeamMedia(team, query)).items.map(({ caption }) => caption);
}

test('stores the album, caption, tags and uploader', async () => {
    const album = await createTestAlbum(team);
    const playerIds = [(await createTestPlayer(team, { jersey: 1 })).id, (await createTestPlayer(team, { jersey: 2 })).id];
    const fields = { member: team.parent, albumId: album.id, caption: '<b>Safe!</b> ⚾', playerIds: playerIds.join(',') };
    expect(await createTestMedia(context, team, fields)).toMatchObject({
        albumId: album.id,
        caption: '<b>Safe!</b> ⚾',
        playerIds,
        uploaderName: 'Test parent',
    });
});

test('concurrent uploads with one uploadId make one item', async () => {
    const [file, uploadId] = [await generatePhoto(), randomUUID()];
    const responses = await Promise.all([1, 2, 3].map(() => postMedia(team, team.parent, file, { uploadId }).expect(201)));
    const { items } = await listTeamMedia(team);
    expect(responses.map(({ body }) => body.id)).toEqual([items[0].id, items[0].id, items[0].id]);
    expect(items).toHaveLength(1);
});

test('pages run from newest to oldest and are not shifted by a new upload', async () => {
    for (const caption of ['1', '2', '3']) await createTestMedia(context, team, { caption });
    const firstPage = await listTeamMedia(team, { limit: 2 });
    await createTestMedia(context, team, { caption: '4' });
    const secondPage = await listTeamMedia(team, { limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ caption }) => caption)).toEqual(['3', '2', '1']);
    expect(secondPage.nextCursor).toBeNull();
});

test('filters by album', async () => {
    const album = await createTestAlbum(team);
    await createTestMedia(context, team, { caption: 'inside', albumId: album.id });
    await createTestMedia(context, team, { caption: 'outside' });
    expect(await listCaptions({ albumId: album.id })).toEqual(['inside']);
});

test('filters by tagged player', async () => {
    const player = await createTestPlayer(team);
    await createTestMedia(context, team, { caption: 'tagged', playerIds: player.id });
    await createTestMedia(context, team, { caption: 'untagged' });
    expect(await listCaptions({ playerId: player.id })).toEqual(['tagged']);
});

test.each([{ limit: 101 }, { cursor: '1e30' }, { cursor: 'next' }, { albumId: '7' }])('refuses the query %j', async (query) => {
    expect((await team.parent.get('/media').query({ teamId: team.id, ...query })).status).toBe(400);
});

test('the uploader edits the caption', async () => {
    const media = await createTestMedia(context, team, { member: team.parent });
    await team.parent.put(getMediaPath(media), { caption: 'First hit' }).expect(200);
    expect(await listCaptions()).toEqual(['First hit']);
});

test('a parent cannot edit another member’s item', async () => {
    expect((await team.parent.put(getMediaPath(await createTestMedia(context, team)), {})).status).toBe(403);
});

test.each(['get', 'put', 'delete'])('%s of another team’s item is 404', async (method) => {
    const media = await createTestMedia(context, await createTestTeam(context));
    expect((await team.coach[method](getMediaPath({ ...media, teamId: team.id }), {})).status).toBe(404);
});
