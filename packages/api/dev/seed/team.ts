import type { RosterPosition } from '@homestand/shared/roster/positions';
import type { Role } from '@homestand/shared/roster/roles';
import { playerInputSchema, type Player } from '@homestand/shared/schemas/player';
import type { Team } from '@homestand/shared/schemas/team';
import { DateTime } from 'luxon';
import type { Dependencies } from '../../src/dependencies';
import { signUp } from '../../src/services/accounts/account.service';
import { authenticateToken } from '../../src/services/accounts/session.service';
import type { MemberActor } from '../../src/services/actors';
import { createPlayer } from '../../src/services/roster/player.service';
import { createTeam, joinTeam } from '../../src/services/teams/team.service';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';

const TIME_ZONE = 'America/Chicago';
const PARENT_CHILD_JERSEY = 7;

const ROSTER: [jersey: number, name: string, primaryPos: RosterPosition, secondaryPos: RosterPosition, batsThrows: string][] = [
    [2, 'Owen T', 'SS', '2B', 'RR'],
    [4, 'Luis M', 'C', '3B', 'RR'],
    [7, 'Maya R', 'P', 'CF', 'LL'],
    [9, 'Eli K', '1B', 'P', 'LL'],
    [11, 'Noah B', 'P', '3B', 'SR'],
    [13, 'Ava S', '2B', 'RF', 'RR'],
    [17, 'Kai N', 'LF', 'C', 'RR'],
    [21, 'Theo W', 'CF', 'P', 'RR'],
    [24, 'Sam D', 'RF', '1B', 'LR'],
    [30, 'Zoe P', '3B', 'P', 'RR'],
    [33, 'Ben H', 'C', 'LF', 'RR'],
    [42, 'Jonah F', 'P', 'SS', 'RR'],
];

export interface DemoTeam extends Record<Role, MemberActor> {
    dependencies: Dependencies;
    team: Team;
    players: Player[];
    /** The start of today in the team's time zone. */
    today: DateTime;
}

async function getMemberActor(dependencies: Dependencies, token: string, teamId: string): Promise<MemberActor> {
    const member = (await authenticateToken(dependencies, token, teamId))?.member;
    if (!member) throw new Error(`demo user is not a member of teamId=${teamId}`);
    return member;
}

async function seedMember(dependencies: Dependencies, team: Team, role: Role, linkedPlayerIds: string[]): Promise<MemberActor> {
    const { token, user } = await signUp(dependencies, { ...DEMO_LOGINS[role], password: DEMO_PASSWORD });
    await joinTeam(dependencies, user.id, team.joinCode ?? '');
    await dependencies.database.updateTable('memberships').set({ role, linkedPlayerIds }).where('userId', '=', user.id).execute();
    return getMemberActor(dependencies, token, team.id);
}

export async function seedTeam(dependencies: Dependencies): Promise<DemoTeam> {
    const today = DateTime.fromJSDate(dependencies.clock.now(), { zone: TIME_ZONE }).startOf('day');
    const { token, user } = await signUp(dependencies, { ...DEMO_LOGINS.coach, password: DEMO_PASSWORD });
    const seasonName = `Spring ${today.year}`;
    const team = await createTeam(dependencies, user.id, { name: 'Hawks', ageGroup: '10U', seasonName, timeZone: TIME_ZONE });

    const players: Player[] = [];
    for (const [jersey, name, primaryPos, secondaryPos, [bats, throws]] of ROSTER) {
        const [firstName, lastInitial] = name.split(' ');
        const input = { jersey, firstName, lastInitial, primaryPos, secondaryPos, bats, throws, birthYear: today.year - 10 };
        players.push(await createPlayer(dependencies, team.id, playerInputSchema.parse(input)));
    }

    const childIds = players.filter(({ jersey }) => jersey === PARENT_CHILD_JERSEY).map(({ id }) => id);
    const coach = await getMemberActor(dependencies, token, team.id);
    const assistant = await seedMember(dependencies, team, 'assistant', []);
    const parent = await seedMember(dependencies, team, 'parent', childIds);
    return { dependencies, team, players, today, coach, assistant, parent };
}
