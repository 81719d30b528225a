import { FIELD_POSITIONS } from '../../roster/positions';

/** Six of the first twelve pitch and three catch. */
const POSITIONS = [
    ['P', 'CF'],
    ['C', '3B'],
    ['1B', 'P'],
    ['SS', '2B'],
    ['P', '3B'],
    ['LF', 'C'],
    ['CF', 'P'],
    ['2B', 'RF'],
    ['RF', '1B'],
    ['3B', 'P'],
    ['C', 'LF'],
    ['P', 'SS'],
    ['LF', null],
    ['2B', null],
    ['DH', 'RF'],
];

/** `playerOverrides[n]` changes the player whose id is `p${n}`. */
export function createRotation({ playerCount = 12, playerOverrides = {}, ...overrides } = {}) {
    const players = POSITIONS.slice(0, playerCount).map(([primaryPos, secondaryPos], index) => ({
        id: `p${index}`,
        primaryPos,
        secondaryPos,
        seasonBenchInnings: 0,
        maximumPitchingInnings: 3,
        noCatchingAfterInnings: 3,
        noPitchingAfterInnings: 4,
        ...playerOverrides[index],
    }));
    return { players, inningCount: 6, fielderCount: 9, isCoachPitch: false, ...overrides };
}

/** Returns the indexes of the innings that `playerId` spends at one of `positions`. */
export function listInnings(defense, playerId, positions = FIELD_POSITIONS) {
    return [...defense.keys()].filter((index) => positions.some((position) => defense[index][position] === playerId));
}

export function listBenchInnings(defense, playerId) {
    return [...defense.keys()].filter((index) => !Object.values(defense[index]).includes(playerId));
}

export function computeSpread(values) {
    return Math.max(...values) - Math.min(...values);
}

/** Names the departures from priorities 1 to 3. It shares no code with the implementation. */
export function listViolations({ players, fielderCount }, defense) {
    const violations = [];
    for (const inningDefense of defense) {
        const fielderIds = Object.values(inningDefense);
        if (fielderIds.length !== Math.min(players.length, fielderCount)) violations.push('empty slot');
        if (new Set(fielderIds).size !== fielderIds.length) violations.push('duplicate');
        if (fielderIds.some((playerId) => !players.some(({ id }) => id === playerId))) violations.push('unavailable player');
    }
    if (computeSpread(players.map(({ id }) => listBenchInnings(defense, id).length)) > 1) violations.push('uneven bench');
    for (const player of players) {
        const pitching = listInnings(defense, player.id, ['P']);
        const catching = listInnings(defense, player.id, ['C']);
        const bench = listBenchInnings(defense, player.id);
        const countBefore = (innings, index) => innings.filter((otherIndex) => otherIndex < index).length;
        const conditions = {
            'pitches too long': pitching.length > Math.min(2, player.maximumPitchingInnings),
            'returns to pitch': pitching.length > 0 && computeSpread(pitching) !== pitching.length - 1,
            'catches after pitching': catching.some((index) => countBefore(pitching, index) >= player.noCatchingAfterInnings),
            'pitches after catching': pitching.some((index) => countBefore(catching, index) >= player.noPitchingAfterInnings),
            'sits twice in a row': bench.some((index) => bench.includes(index + 1)),
            'has no infield inning': listInnings(defense, player.id, ['P', 'C', '1B', '2B', '3B', 'SS']).length === 0,
        };
        violations.push(...Object.keys(conditions).flatMap((name) => (conditions[name] ? [`${player.id} ${name}`] : [])));
    }
    return violations;
}
