import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import type { MemberActor } from '../actors';
import { listPlayers } from '../roster/player.service';
import { getTeamRules } from '../rules/teamRules.service';
import { listEvents } from '../schedule/eventStore';
import { listSeasons } from '../seasons/season.service';
import { getTeam } from '../teams/team.service';

const FORMAT_VERSION = 1;
const GAME_BATCH_SIZE = 20;

/** Everything except the play logs. The join code and members' contact details are left out. */
async function loadTeamRecords(dependencies: Dependencies, actor: MemberActor): Promise<object> {
    const { database, clock } = dependencies;
    const { teamId, userId } = actor;
    const { id, name, ageGroup, timeZone } = await getTeam(dependencies, userId, teamId);
    return {
        formatVersion: FORMAT_VERSION,
        exportedAt: clock.now(),
        team: { id, name, ageGroup, timeZone, rules: await getTeamRules(dependencies, teamId) },
        members: await database
            .selectFrom('memberships')
            .innerJoin('users', 'users.id', 'memberships.userId')
            .select(['userId', 'displayName', 'role', 'linkedPlayerIds'])
            .where('teamId', '=', teamId)
            .execute(),
        seasons: await listSeasons(database, teamId),
        players: await listPlayers(dependencies, actor),
        competitions: await database.selectFrom('competitions').selectAll().where('teamId', '=', teamId).execute(),
        events: await listEvents(database, teamId, {}),
        rsvps: await database.selectFrom('rsvps').selectAll().where('teamId', '=', teamId).execute(),
        lineups: await database.selectFrom('lineups').select(['eventId', 'lineup']).where('teamId', '=', teamId).execute(),
        outsideOutings: await database.selectFrom('outsideOutings').selectAll().where('teamId', '=', teamId).execute(),
    };
}

/** Returns `record` as JSON with one more property, an array that the caller fills and closes with `]}`. */
function openJsonArray(record: object, propertyName: string): string {
    return `${JSON.stringify(record).slice(0, -1)},"${propertyName}":[`;
}

/** Yields one JSON document in chunks, so that memory holds only `GAME_BATCH_SIZE` play logs at a time. */
export async function* generateTeamJson(dependencies: Dependencies, actor: MemberActor): AsyncGenerator<string> {
    const { database } = dependencies;
    const records = await loadTeamRecords(dependencies, actor);
    const games = await database
        .selectFrom('games')
        .select(['gameId', 'status', 'ourScore', 'theirScore', 'result'])
        .where('teamId', '=', actor.teamId)
        .execute();

    yield openJsonArray(records, 'games');
    for (let offset = 0; offset < games.length; offset += GAME_BATCH_SIZE) {
        const batch = games.slice(offset, offset + GAME_BATCH_SIZE);
        const gameIds = batch.map(({ gameId }) => gameId);
        // The logs stay text, because parsing and serializing them again would take most of the time.
        const logs = await database
            .selectFrom('playEvents')
            .select(['gameId', sql<string>`string_agg(event::text, ',' ORDER BY seq)`.as('eventsText')])
            .where('gameId', 'in', gameIds)
            .groupBy('gameId')
            .execute();
        const textsByGameId = new Map(logs.map(({ gameId, eventsText }) => [gameId, eventsText]));
        const texts = batch.map((game) => `${openJsonArray(game, 'playEvents')}${textsByGameId.get(game.gameId) ?? ''}]}`);
        yield (offset > 0 ? ',' : '') + texts.join();
    }
    yield ']}';
}
