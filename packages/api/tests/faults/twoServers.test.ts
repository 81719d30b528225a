import { sql } from 'kysely';
import { createTestClient } from '../support/factories';
import { createScoringDevice, createTestGame, SAMPLE_EVENTS } from '../support/scoring';
import { connectTestSocket } from '../support/sockets';
import { waitUntil } from '../support/waitUntil';
import { createTestLink } from '../support/watchLinks';
import { createTestViewer, startServerProcess } from './faultSupport';

let scorerServer;
let viewerServer;
let game;

beforeAll(async () => {
    scorerServer = await startServerProcess();
    viewerServer = await startServerProcess(scorerServer.env);
});

beforeEach(async () => {
    game = await createTestGame(scorerServer, 10);
});

async function createSpectator(server) {
    const link = await createTestLink(game.team, { gameId: game.gameId });
    return { link, viewer: await createTestViewer(server, { watchToken: link.token }, game.gameId) };
}

test('a viewer on one server receives single plays and a large batch from the other', async () => {
    const { viewer } = await createSpectator(viewerServer);
    await game.first.append(10, 11).expect(201);
    await game.first.append(11, 100).expect(201);
    await waitUntil(() => viewer.events.length === 100);
    expect(viewer.events).toEqual(SAMPLE_EVENTS.slice(0, 100));
});

test('the lock taken on one server refuses a second scorer on the other', async () => {
    const device = createScoringDevice(createTestClient(viewerServer, game.team.assistant.token), game.path);
    expect((await device.append(10, 11)).body.code).toBe('SCORER_LOCKED');
});

test('a takeover on one server refuses the previous scorer on the other', async () => {
    await createScoringDevice(createTestClient(viewerServer, game.team.assistant.token), game.path).takeOver();
    expect((await game.first.append(10, 11)).body.code).toBe('SCORER_LOCKED');
});

test('the viewer count covers both servers', async () => {
    const viewers = [];
    for (const server of [scorerServer, viewerServer, viewerServer]) viewers.push((await createSpectator(server)).viewer);
    await waitUntil(() => viewers.every(({ viewerCount }) => viewerCount >= 3));
    expect(viewers.map(({ viewerCount }) => viewerCount)).toEqual([3, 3, 3]);
});

test('revocation on one server disconnects a spectator on the other', async () => {
    const { link, viewer } = await createSpectator(viewerServer);
    await game.team.coach.delete(`${game.team.path}/watch-links/${link.id}`).expect(204);
    await waitUntil(() => viewer.status === 'refused');
    expect(viewer.socket.connected).toBe(false);
});

test('an announcement on one server reaches a member on the other', async () => {
    const socket = await connectTestSocket(viewerServer, { token: game.team.parent.token });
    const bodies = [];
    socket.on('notification:new', ({ body }) => bodies.push(body));
    await game.team.coach.post(`${game.team.path}/announcements`, { message: 'Running 15 minutes late' });
    // The notification of the game's creation can still be in transit between the servers.
    const listAnnouncements = () => bodies.filter((body) => body.includes('Running 15 minutes late'));
    await waitUntil(() => listAnnouncements().length > 0);
    expect(listAnnouncements()).toHaveLength(1);
});

test('an urgent announcement is mailed once to each member, whichever server runs its jobs', async () => {
    const { coach, assistant, parent, path } = game.team;
    await coach.post(`${path}/announcements`, { message: 'Lightning delay', isUrgent: true });
    const pendingJobs = sql`SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'sendUrgentMail'`;
    await waitUntil(async () => (await pendingJobs.execute(scorerServer.database)).rows.length === 0);
    const recipients = [...scorerServer.deliveries, ...viewerServer.deliveries].flatMap(({ recipients }) => recipients);
    expect(recipients.sort()).toEqual([assistant.email, parent.email].sort());
});
