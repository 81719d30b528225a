import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSampleSetup, SAMPLE_PLAYERS } from '../../../shared/dev/sampleSetup';
import { simulateGame } from '../../../shared/dev/simulateGame';
import { insertClip } from '../../src/services/streaming/clip.service';
import { getRecordingDirectory, insertSegment } from '../../src/services/streaming/segment.service';
import {
    createTestClient,
    createTestEvent,
    createTestMember,
    createTestPlayer,
    createTestTeam,
    createTestUser,
} from '../support/factories';
import { getGamePath, postPlayEvents } from '../support/games';
import { createTestAlbum, createTestMedia } from '../support/media';
import { generatePhoto } from '../support/mediaFiles';
import { reportVideo } from '../support/streams';
import { readLastCode } from '../support/verificationCodes';
import { createTestLink } from '../support/watchLinks';

export const PRIVATE_NOTES = 'Peanut allergy';
const STORED_EVENT_COUNT = 3;
const WEEK_MS = 7 * 86_400_000;

async function createRecord(team, resourcePath, input) {
    return (await team.coach.post(`${team.path}/${resourcePath}`, input).expect(201)).body.id;
}

async function createRoster(team, outing) {
    const player = await createTestPlayer(team, { firstName: team.name, birthYear: 2016, notes: PRIVATE_NOTES });
    await team.coach.put(`${team.path}/members/${team.parent.userId}/players/${player.id}`).expect(204);
    const ids = {
        playerId: player.id,
        benchPlayerId: (await createTestPlayer(team, { jersey: 8 })).id,
        absentPlayerId: (await createTestPlayer(team, { jersey: 9 })).id,
        outingId: await createRecord(team, `players/${player.id}/outings`, outing),
    };
    return { player, ids };
}

async function createSchedule(team) {
    const competitionId = await createRecord(team, 'competitions', { name: `${team.name} League`, kind: 'league' });
    const { id: eventId } = await createTestEvent(team, { title: team.name, competitionId });
    const { id: cancelledEventId } = await createTestEvent(team);
    await team.coach.put(`${team.path}/events/${cancelledEventId}/cancellation`, { isCancelled: true }).expect(200);
    const locationId = await createRecord(team, 'locations', { name: `${team.name} Field` });
    const { body: feed } = await team.parent.put(`${team.path}/calendar-feed`).expect(200);
    return { feedToken: feed.url.split('/').at(-2), ids: { competitionId, eventId, cancelledEventId, locationId } };
}

function simulateEvents(startTime, eventCount, setup) {
    return simulateGame({ seed: 1, startTime, setup, createId: randomUUID, shouldStop: (_state, count) => count === eventCount })
        .events;
}

async function createGame({ clock }, team, player) {
    const { id: gameId } = await createTestEvent(team, { start: clock.now().toISOString(), opponent: `${team.name} Rivals` });
    const events = simulateEvents(clock.now(), STORED_EVENT_COUNT + 1, createSampleSetup({}, [player, ...SAMPLE_PLAYERS.slice(1)]));
    const storedEvents = events.slice(0, STORED_EVENT_COUNT);
    await postPlayEvents(team, gameId, storedEvents);
    const versionsPath = `${getGamePath(team, gameId)}/versions`;
    await team.coach.post(versionsPath, { events: simulateEvents(clock.now(), 2) }).expect(204);
    const [{ id: versionId }] = (await team.coach.get(versionsPath).expect(200)).body;
    const playEvents = { storedEvents, nextEvent: events.at(-1), divergedEvents: simulateEvents(clock.now(), 2) };
    return { playEvents, ids: { gameId, versionId } };
}

/** Leaves `eventId` with an ended stream, and `gameId` with a live one that has a segment and a clip. */
async function createVideo(context, team, { eventId, gameId }, mediaId) {
    await team.coach.post(`${getGamePath(team, eventId)}/stream`).expect(204);
    await team.coach.delete(`${getGamePath(team, eventId)}/stream`).expect(204);
    await team.coach.post(`${getGamePath(team, gameId)}/stream`).expect(204);
    await reportVideo(context, gameId);

    const fileName = `${randomUUID()}.ts`;
    const directory = getRecordingDirectory(context.dependencies, gameId);
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, fileName), team.name);
    const startedAt = context.clock.now().toISOString();
    await insertSegment(context.database, gameId, { fileName, startedAt, durationMs: 2000, isDiscontinuous: false });
    await insertClip(context.database, { teamId: team.id, gameId, mediaId, caption: team.name, startedAt, endedAt: startedAt });

    const { body: stream } = await team.parent.get(`${getGamePath(team, gameId)}/stream`).expect(200);
    return { fileName, playbackToken: stream.playbackPath.split('/').pop() };
}

/** Creates a team with one record of every kind. Most of their texts contain `name`, which makes a leak visible. */
export async function createTeamFixture(context, name) {
    const team = await createTestTeam(context, { name, seasonName: `${name} Spring`, timeZone: 'UTC' });
    const now = context.clock.now();
    const outing = { date: now.toISOString().slice(0, 10), pitchCount: 30, outs: 4, teamName: `${name} Select` };
    const roster = await createRoster(team, outing);
    const schedule = await createSchedule(team);
    const game = await createGame(context, team, roster.player);
    const { id: albumId } = await createTestAlbum(team, `${name} Album`, team.parent);
    const media = await createTestMedia(context, team, {
        member: team.parent,
        albumId,
        caption: name,
        playerIds: roster.player.id,
    });
    const { fileName, playbackToken } = await createVideo(context, team, { ...schedule.ids, ...game.ids }, media.id);
    const link = await createTestLink(team, { gameId: game.ids.gameId });

    const teamIds = { teamId: team.id, seasonId: team.seasonId, userId: team.parent.userId, watchLinkId: link.id };
    return {
        name,
        ids: { ...teamIds, ...roster.ids, ...schedule.ids, ...game.ids, albumId, mediaId: media.id, fileName },
        tokens: { watchToken: link.token, feedToken: schedule.feedToken, playbackToken, deviceId: randomUUID() },
        clients: {
            coach: team.coach,
            assistant: team.assistant,
            parent: team.parent,
            streamingParent: await createTestMember(context, team.id, { role: 'parent', canStream: true }),
            nonMember: await createTestUser(context),
            anonymous: createTestClient(context),
        },
        joinCode: team.joinCode,
        outing,
        ...game.playEvents,
        photo: await generatePhoto(),
        signedQuery: Object.fromEntries(new URL(media.url, context.url).searchParams),
        nextWeek: new Date(now.getTime() + WEEK_MS).toISOString(),
    };
}

/** Creates an account with a password, and requests a reset code for it and a sign-in code for a phone. */
export async function createAccountFixture(context) {
    const anonymous = createTestClient(context);
    const account = { email: 'dana@homestand.test', password: 'correct horse', phone: '312-555-0142' };
    await anonymous.post('/auth/signup', { ...account, displayName: 'Dana Reyes' }).expect(201);
    await anonymous.post('/auth/password/request', account).expect(204);
    const resetCode = readLastCode(context);
    await anonymous.post('/auth/code/request', account).expect(204);
    return { ...account, resetCode, phoneCode: readLastCode(context) };
}

/** Brings the fixture into the state that `operation` needs for `caller`. */
export async function prepareOperation({ database }, operation, fixture, caller) {
    const { userId } = fixture.clients[caller];
    if (!operation.isCallerBroadcasting || !userId) return;
    const broadcasterSessionId = database.selectFrom('sessions').select('id').where('userId', '=', userId);
    await database.updateTable('streams').set({ broadcasterSessionId }).where('gameId', '=', fixture.ids.gameId).execute();
}
