import { listUnauthorizedPeers } from '../../src/services/streaming/peerAccess.service';
import { createTestMember, createTestUser } from '../support/factories';
import { createLiveGame, postOffer, recordSegment, SDP_ANSWER, SDP_OFFER, setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { revokeTestLink } from '../support/watchLinks';

const DAY_MS = 86_400_000;

const context = setUpTestApp();
const forwardedOffers = setUpFakeMediaMtx(context);

let game;
beforeEach(async () => {
    game = await createLiveGame(context);
});

function removeMember({ userId }) {
    return context.database.deleteFrom('memberships').where('userId', '=', userId).execute();
}

describe('offers', () => {
    test.each([
        ['whip', 'an anonymous client', 401, () => game.anonymous],
        ['whip', 'a user outside the team', 404, () => createTestUser(context)],
        ['whip', 'a parent without canStream', 403, () => game.team.parent],
        ['whip', 'a coach who is not the broadcaster', 409, () => game.team.assistant],
        ['whep', 'an anonymous client', 401, () => game.anonymous],
        ['whep', 'a user outside the team', 404, () => createTestUser(context)],
    ])('%s from %s gets %d and never reaches MediaMTX', async (protocol, _description, expectedStatus, getClient) => {
        await postOffer(await getClient(), `${game.gamePath}/stream/${protocol}`).expect(expectedStatus);
        expect(forwardedOffers).toEqual([]);
    });

    test.each(['whip', 'whep'])("%s for another team's game gets 404", async (protocol) => {
        const otherGame = await createLiveGame(context);
        await postOffer(game.team.coach, `${game.team.path}/games/${otherGame.gameId}/stream/${protocol}`).expect(404);
        expect(forwardedOffers).toEqual([]);
    });

    test('a revoked link cannot read', async () => {
        await revokeTestLink(game.team, game.link);
        await postOffer(game.anonymous, `${game.watchPath}/stream/whep`).expect(410);
        expect(forwardedOffers).toEqual([]);
    });

    test('the broadcaster, a member and a spectator get answers', async () => {
        const responses = await Promise.all([
            postOffer(game.team.coach, `${game.gamePath}/stream/whip`),
            postOffer(game.team.parent, `${game.gamePath}/stream/whep`),
            postOffer(game.anonymous, `${game.watchPath}/stream/whep`),
        ]);
        expect(responses.map(({ status, text }) => [status, text])).toEqual(Array(3).fill([201, SDP_ANSWER]));
    });

    test("MediaMTX receives neither the link's token nor the client's candidates", async () => {
        await postOffer(
            game.anonymous,
            `${game.watchPath}/stream/whep`,
            `${SDP_OFFER}a=candidate:1 1 tcp 1 127.0.0.1 9 typ host\r\n`
        );
        expect(forwardedOffers).toEqual([
            { url: `/${game.gameId}/whep?kind=spectator&credentialId=${game.link.id}`, sdp: SDP_OFFER },
        ]);
    });

    test('a body that is not SDP gets 400', async () => {
        const { status } = await game.anonymous.post(`${game.watchPath}/stream/whep`, { sdp: 1 });
        expect(status).toBe(400);
    });
});

describe('HLS', () => {
    async function getStatuses(directory, fileNames) {
        const responses = await Promise.all(fileNames.map((fileName) => game.anonymous.get(`${directory}/${fileName}`)));
        return responses.map(({ status }) => status);
    }

    async function getPlaybackPath(member) {
        return (await member.get(`${game.gamePath}/stream`)).body.playbackPath;
    }

    test("a link reads neither the replay, nor an old segment, nor another game's segment", async () => {
        const oldSegment = await recordSegment(context, game.gameId, -61_000);
        const otherSegment = await recordSegment(context, (await createLiveGame(context)).gameId, -1000);
        const fileNames = ['replay.m3u8', `segments/${oldSegment}`, `segments/${otherSegment}`];
        expect(await getStatuses(`${game.watchPath}/stream`, fileNames)).toEqual([404, 404, 404]);
    });

    test('a playback token works until the member is removed', async () => {
        const fileNames = ['live.m3u8', 'replay.m3u8', `segments/${await recordSegment(context, game.gameId, -1000)}`];
        const playbackPath = await getPlaybackPath(game.team.parent);
        expect(await getStatuses(playbackPath, fileNames)).toEqual([200, 200, 200]);
        await removeMember(game.team.parent);
        expect(await getStatuses(playbackPath, fileNames)).toEqual([404, 404, 404]);
    });

    test('a playback token with text after its signature gets 404', async () => {
        await recordSegment(context, game.gameId, -1000);
        expect(await getStatuses(`${await getPlaybackPath(game.team.parent)}.extra`, ['replay.m3u8'])).toEqual([404]);
    });

    test('a playback token with another signature gets 404', async () => {
        await recordSegment(context, game.gameId, -1000);
        const playbackPath = (await getPlaybackPath(game.team.parent)).replace(/\.[\w-]+$/, `.${'A'.repeat(43)}`);
        expect(await getStatuses(playbackPath, ['replay.m3u8'])).toEqual([404]);
    });
});

describe('connected peers', () => {
    let peers;
    let streamingParent;

    async function getSessionId({ userId }) {
        return (await context.database.selectFrom('sessions').select('id').where('userId', '=', userId).executeTakeFirst()).id;
    }

    beforeEach(async () => {
        streamingParent = await createTestMember(context, game.team.id, { role: 'parent', canStream: true });
        await game.team.coach.delete(`${game.gamePath}/stream`).expect(204);
        await streamingParent.post(`${game.gamePath}/stream`).expect(204);
        peers = [
            { kind: 'broadcaster', credentialId: await getSessionId(streamingParent), gameId: game.gameId },
            { kind: 'member', credentialId: await getSessionId(game.team.parent), gameId: game.gameId },
            { kind: 'spectator', credentialId: game.link.id, gameId: game.gameId },
        ];
    });

    function withdrawCanStream() {
        return context.database.updateTable('memberships').set({ canStream: false }).where('teamId', '=', game.team.id).execute();
    }

    test.each([
        ['nothing changes', [], () => {}],
        ['the link is revoked', ['spectator'], () => revokeTestLink(game.team, game.link)],
        ['the link expires', ['spectator'], () => context.clock.advanceTime(3 * DAY_MS)],
        ['a member is removed', ['member'], () => removeMember(game.team.parent)],
        ['a member signs out', ['member'], () => game.team.parent.post('/auth/logout').expect(204)],
        ['canStream is withdrawn', ['broadcaster'], withdrawCanStream],
        ['the stream ends', ['broadcaster', 'member'], () => streamingParent.delete(`${game.gamePath}/stream`)],
    ])('when %s, %j are disconnected', async (_description, expectedKinds, applyChange) => {
        await applyChange();
        const unauthorizedPeers = await listUnauthorizedPeers(context.dependencies, peers);
        expect(unauthorizedPeers.map(({ kind }) => kind)).toEqual(expectedKinds);
    });
});
