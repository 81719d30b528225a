import { callApi, createCoach } from './accounts';

const FIRST_NAMES = ['Maximiliano', 'Anna-Katherine', 'Christopher James', 'Oluwadamilare', 'Bo'];
const POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'P'];

export const LONG_OPPONENT_NAME = 'North Springfield Thunderbirds';

/** A coach of a team with a 30-character name, a long season name and `playerCount` players with long names. */
export async function createLargeTeamCoach(playerCount = 20) {
    const coach = await createCoach({ name: 'Westchester Mountain Wolverine', seasonName: 'Spring and Summer All-Stars' });
    for (let index = 0; index < playerCount; index += 1) {
        const playerInput = {
            firstName: FIRST_NAMES[index % FIRST_NAMES.length],
            lastInitial: String.fromCharCode(65 + index),
            jersey: 100 - playerCount + index,
            primaryPos: POSITIONS[index % POSITIONS.length],
            secondaryPos: POSITIONS[(index + 3) % POSITIONS.length],
        };
        coach.players.push(await callApi(coach, 'POST', `${coach.teamPath}/players`, playerInput));
    }
    return coach;
}
