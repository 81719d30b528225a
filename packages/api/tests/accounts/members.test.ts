import { createTestMember, createTestPlayer, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

function getMemberPath({ userId }) {
    return `${team.path}/members/${userId}`;
}

async function getMember({ userId }, viewer = team.coach) {
    return (await viewer.get(`${team.path}/members`).expect(200)).body.find(({ id }) => id === userId);
}

describe('listing', () => {
    test('orders members by role', async () => {
        const { body } = await team.parent.get(`${team.path}/members`);
        expect(body.map(({ role }) => role)).toEqual(['coach', 'assistant', 'parent']);
    });

    test('shows contact details to staff and not to other parents', async () => {
        const otherParent = await createTestMember(context, team.id, { role: 'parent' });
        expect((await getMember(team.parent, team.assistant)).email).toBe(team.parent.email);
        expect((await getMember(team.parent, otherParent)).email).toBeNull();
    });
});

describe('roles', () => {
    test('a demotion applies to the next request and to open sockets', async () => {
        await team.coach.put(`${getMemberPath(team.assistant)}/role`, { role: 'parent' }).expect(204);
        expect((await team.assistant.post(`${team.path}/join-code`)).status).toBe(403);
        expect(context.realtime.disconnectedRooms).toContain(`user:${team.assistant.userId}`);
    });

    test('an assistant cannot change roles', async () => {
        expect((await team.assistant.put(`${getMemberPath(team.parent)}/role`, { role: 'assistant' })).status).toBe(403);
    });

    test('the owner cannot be demoted', async () => {
        expect((await team.coach.put(`${getMemberPath(team.coach)}/role`, { role: 'parent' })).body.code).toBe('TEAM_OWNER');
    });

    test('staff allow a parent to stream', async () => {
        await team.assistant.put(`${getMemberPath(team.parent)}/can-stream`, { canStream: true }).expect(204);
        expect((await team.parent.get(team.path)).body.canStream).toBe(true);
    });
});

describe('removal', () => {
    test('a removed member loses the team', async () => {
        await team.assistant.delete(getMemberPath(team.parent)).expect(204);
        expect((await team.parent.get(`${team.path}/players`)).status).toBe(404);
    });

    test('an assistant cannot remove other staff', async () => {
        const otherAssistant = await createTestMember(context, team.id, { role: 'assistant' });
        await team.assistant.delete(getMemberPath(otherAssistant)).expect(403);
        expect(await getMember(otherAssistant)).toBeDefined();
    });

    test.each(['assistant', 'parent'])('a member with role=%s can leave', async (role) => {
        await team[role].delete(`${team.path}/membership`).expect(204);
        expect((await team[role].get('/teams')).body).toEqual([]);
    });

    test('the owner cannot leave', async () => {
        expect((await team.coach.delete(`${team.path}/membership`)).body.code).toBe('TEAM_OWNER');
    });
});

describe('ownership', () => {
    test('the new owner becomes a coach', async () => {
        await team.coach.put(`${team.path}/owner`, { userId: team.parent.userId }).expect(204);
        expect((await team.parent.get(team.path)).body).toMatchObject({ ownerId: team.parent.userId, role: 'coach' });
    });

    test('a coach who is not the owner cannot transfer it', async () => {
        const otherCoach = await createTestMember(context, team.id, { role: 'coach' });
        expect((await otherCoach.put(`${team.path}/owner`, { userId: otherCoach.userId })).status).toBe(403);
    });

    test('it cannot go to a non-member', async () => {
        const otherTeam = await createTestTeam(context);
        expect((await team.coach.put(`${team.path}/owner`, { userId: otherTeam.coach.userId })).status).toBe(404);
    });

    test('a transfer that races with the recipient leaving keeps the owner a member', async () => {
        await Promise.all([
            team.coach.put(`${team.path}/owner`, { userId: team.parent.userId }),
            team.parent.delete(`${team.path}/membership`),
        ]);
        const { ownerId } = (await team.coach.get(team.path)).body;
        expect((await getMember({ userId: ownerId })).role).toBe('coach');
    });
});

describe('player links', () => {
    let player;

    beforeEach(async () => {
        player = await createTestPlayer(team);
        await team.parent.put(`${team.path}/link-requests/${player.id}`).expect(204);
    });

    test('a request links nothing', async () => {
        expect(await getMember(team.parent)).toMatchObject({ linkedPlayerIds: [], requestedPlayerIds: [player.id] });
    });

    test('a request notifies staff', () => {
        const expectedMessage = { userId: team.coach.userId, title: 'Test parent asked to be linked to Maya R.' };
        expect(context.pushGateway.messages).toContainEqual(expect.objectContaining(expectedMessage));
    });

    test('a parent cannot approve their own request', async () => {
        expect((await team.parent.put(`${getMemberPath(team.parent)}/players/${player.id}`)).status).toBe(403);
    });

    test('approving twice links the player once', async () => {
        for (const staff of [team.coach, team.assistant])
            await staff.put(`${getMemberPath(team.parent)}/players/${player.id}`).expect(204);
        expect(await getMember(team.parent)).toMatchObject({ linkedPlayerIds: [player.id], requestedPlayerIds: [] });
    });

    test('declining removes the request', async () => {
        await team.coach.delete(`${getMemberPath(team.parent)}/players/${player.id}`).expect(204);
        expect(await getMember(team.parent)).toMatchObject({ linkedPlayerIds: [], requestedPlayerIds: [] });
    });

    test('the parent can withdraw the request', async () => {
        await team.parent.delete(`${team.path}/link-requests/${player.id}`).expect(204);
        expect((await getMember(team.parent)).requestedPlayerIds).toEqual([]);
    });

    test('another team’s player cannot be linked', async () => {
        const otherPlayer = await createTestPlayer(await createTestTeam(context));
        expect((await team.coach.put(`${getMemberPath(team.parent)}/players/${otherPlayer.id}`)).status).toBe(404);
    });
});
