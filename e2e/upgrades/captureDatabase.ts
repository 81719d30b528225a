import { execFileSync } from 'node:child_process';
import { gzipSync } from 'node:zlib';
import { PITCH_PRESETS } from '../../packages/shared/src/pitching/presets';
import { getPresetRules } from '../../packages/shared/src/scoring/rulePresets';
import { callApi, createParent } from '../support/accounts';
import type { Environment } from '../support/Environment';
import { createScoredGame } from '../support/games';
import { saveLineup } from '../support/lineups';
import { createGameLink } from '../support/watchLinks';

const CREDENTIALS = { email: 'dana@homestand.test', password: 'fixture password' };
const PLAYER_COUNT = 9;

async function createFixtureCoach() {
    const account = await callApi(null, 'POST', '/auth/signup', { ...CREDENTIALS, displayName: 'Dana Reyes' });
    const teamInput = { name: 'Hawks', ageGroup: '10U', seasonName: 'Spring', timeZone: 'America/Chicago' };
    const team = await callApi(account, 'POST', '/teams', teamInput);
    const coach = { ...account, team, teamPath: `/teams/${team.id}`, players: [] };
    for (let jersey = 1; jersey <= PLAYER_COUNT; jersey += 1) {
        const playerInput = { firstName: `Player${jersey}`, lastInitial: 'R', jersey, primaryPos: 'P' };
        coach.players.push(await callApi(coach, 'POST', `${coach.teamPath}/players`, playerInput));
    }
    return coach;
}

/** Creates, through the API, the team that packages/api/tests/faults/upgrade.test.ts expects. Returns its gzipped dump. */
export async function captureDatabase(environment: Environment): Promise<Buffer> {
    const { databaseUrl, server } = await environment.startProduct();
    const coach = await createFixtureCoach();
    const callTeamApi = (method, resourcePath, body) => callApi(coach, method, `${coach.teamPath}/${resourcePath}`, body);
    await createParent(coach);

    const rules = { ...getPresetRules('10U'), innings: 3 };
    await callTeamApi('PUT', 'rules', rules);
    await callTeamApi('PUT', 'pitch-rules', { ...PITCH_PRESETS.pitchSmart, maximumConsecutiveDays: 1 });
    await callTeamApi('POST', 'albums', { title: 'Opening Day' });
    const { id: competitionId } = await callTeamApi('POST', 'competitions', { name: 'City League', kind: 'league' });
    const { event } = await createScoredGame(coach, { seed: 1, setup: { rules }, event: { competitionId } });
    const playerIds = coach.players.map(({ id }) => id);
    await saveLineup(coach, event, { battingOrder: playerIds, bench: [], defense: [{ P: playerIds[0], C: playerIds[1] }] });
    await callTeamApi('PUT', `events/${event.id}/rsvps`, { playerId: playerIds[0], answer: 'yes' });
    await createGameLink(coach, event.id);
    await server.stop();

    const dump = String(execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=100', databaseUrl]));
    // The test restores through a plain connection, which cannot run psql's backslash commands.
    return gzipSync(dump.replace(/^\\.*$/gm, ''));
}
