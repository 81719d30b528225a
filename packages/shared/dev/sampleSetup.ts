import { FIELD_POSITIONS, type Defense } from '../src/roster/positions';
import type { Participant } from '../src/schemas/playEvent';
import type { GameSetup } from '../src/scoring/createStartEntry';
import { getPresetRules } from '../src/scoring/rulePresets';
import { deriveUuid } from './seededRandom';

const SAMPLE_NAMES = [
    'Owen T',
    'Luis M',
    'Maya R',
    'Eli K',
    'Noah B',
    'Ava S',
    'Sam D',
    'Kai N',
    'Theo W',
    'Zoe P',
    'Ben H',
    'Ivy C',
];

export const SAMPLE_PLAYERS: Participant[] = SAMPLE_NAMES.map((name, index) => ({
    id: deriveUuid(`player:${name}`),
    firstName: name.slice(0, -2),
    lastInitial: name.slice(-1),
    jersey: index + 1,
}));

/** Returns a plan in which each pitcher works two innings and everyone else rotates through the positions and the bench. */
function createRotatingDefensePlan(playerIds: readonly string[], inningCount: number, fielderCount: number): Defense[] {
    return Array.from({ length: inningCount }, (_, inningIndex) => {
        const pitcherId = playerIds[Math.floor(inningIndex / 2) % playerIds.length];
        const otherIds = playerIds.filter((playerId) => playerId !== pitcherId);
        const offset = (inningIndex * 3) % otherIds.length;
        const fielderIds = [pitcherId, ...otherIds.slice(offset), ...otherIds.slice(0, offset)].slice(0, fielderCount);
        return Object.fromEntries(fielderIds.map((playerId, index) => [FIELD_POSITIONS[index], playerId]));
    });
}

/** Returns a 10U home game of the Hawks, with a full lineup, against the Otters, who have no roster. */
export function createSampleSetup(overrides: Partial<GameSetup> = {}, players: readonly Participant[] = SAMPLE_PLAYERS): GameSetup {
    const rules = overrides.rules ?? getPresetRules('10U');
    const battingOrder = players.map(({ id }) => id);
    const defensePlan = createRotatingDefensePlan(battingOrder, rules.innings, rules.fielderCount);
    return {
        rules,
        ourSide: 'home',
        ourTeam: { name: 'Hawks', players, battingOrder, defensePlan },
        opponent: { name: 'Otters' },
        ...overrides,
    };
}
