import { formatCount } from '../format/count';
import { formatList } from '../format/list';
import { POSITION_NAMES, type Defense, type FieldPosition } from '../roster/positions';
import { getFieldPositions } from './positionGroups';
import {
    countAssignments,
    listAssignments,
    PITCHES_PER_INNING,
    playsPosition,
    type Rotation,
    type RotationPlayer,
} from './rotation';

const MANDATORY_INNING_COUNT = 2;

type GetName = (playerId: string) => string;

/** Returns "A <singular>" or "A and B <plural>", or nothing without subjects. */
export function describeSubjects(subjects: readonly string[], singular: string, plural: string): string[] {
    if (subjects.length === 0) return [];
    return [`${formatList(subjects)} ${subjects.length === 1 ? singular : plural}`];
}

function describeEmptySlots(positions: readonly FieldPosition[], inning: number): string[] {
    if (positions.length > 3) return [`${positions.length} positions are empty in inning ${inning}.`];
    const names = positions.map((position, index) =>
        index === 0 ? POSITION_NAMES[position] : POSITION_NAMES[position].toLowerCase()
    );
    return describeSubjects(names, `is empty in inning ${inning}.`, `are empty in inning ${inning}.`);
}

/** Warns of a missing pitcher, duplicates, unavailable players and empty slots in one inning. */
export function findInningWarnings(
    rotation: Rotation,
    defense: readonly Defense[],
    inningIndex: number,
    getName: GetName
): string[] {
    const inning = inningIndex + 1;
    const inningDefense = defense[inningIndex] ?? {};
    const playerIds = Object.values(inningDefense);
    const duplicateIds = new Set(playerIds.filter((playerId, index) => playerIds.indexOf(playerId) !== index));
    const unavailableIds = new Set(playerIds.filter((playerId) => !rotation.players.some(({ id }) => id === playerId)));
    const emptyPositions = getFieldPositions(rotation.fielderCount).filter(
        (position) => position !== 'P' && !inningDefense[position]
    );
    return [
        ...(inningDefense.P ? [] : [`Inning ${inning} has no pitcher.`]),
        ...[...duplicateIds].map((playerId) => `${getName(playerId)} has more than one position in inning ${inning}.`),
        ...[...unavailableIds].map((playerId) => `${getName(playerId)} is in inning ${inning} but isn’t coming.`),
        ...describeEmptySlots(emptyPositions, inning),
    ];
}

function findPlayerLimitWarnings(
    player: RotationPlayer,
    defense: readonly Defense[],
    isCoachPitch: boolean,
    name: string
): string[] {
    const counts = countAssignments(player, listAssignments(defense, player.id), isCoachPitch);
    const { maximumPitchingInnings } = player;
    const warnings: string[] = [];
    if (counts.pitchingInnings > maximumPitchingInnings) {
        warnings.push(
            maximumPitchingInnings === 0
                ? `${name} can’t pitch in this game under the pitch limits.`
                : `${name} can pitch only ${formatCount(maximumPitchingInnings, 'inning')}, at about ${PITCHES_PER_INNING} pitches each.`
        );
    } else if (counts.barredPitchingInnings > 0) {
        warnings.push(`${name} catches too many innings to pitch afterward.`);
    }
    if (counts.barredCatchingInnings > 0) warnings.push(`${name} will have thrown too many pitches to catch.`);
    if (counts.pitchingStints > 1) warnings.push(`${name} leaves the mound and comes back. Keep a pitcher’s innings together.`);
    return warnings;
}

export function findPitchLimitWarnings(
    { players, isCoachPitch }: Rotation,
    defense: readonly Defense[],
    getName: GetName
): string[] {
    return players.flatMap((player) => findPlayerLimitWarnings(player, defense, isCoachPitch, getName(player.id)));
}

/** Names each fairness rule that `defense` does not meet, in order of priority. An empty slot counts as a bench inning. */
export function findFairnessWarnings(
    rotation: Rotation,
    defense: readonly Defense[],
    getName: GetName,
    hasMandatoryPlay: boolean
): string[] {
    const rows = rotation.players.map((player) => ({
        player,
        ...countAssignments(player, listAssignments(defense, player.id), rotation.isCoachPitch),
    }));
    const listNames = (isMatch: (row: (typeof rows)[number]) => boolean): string[] =>
        rows.filter(isMatch).map(({ player }) => getName(player.id));
    const fewestBenchInnings = Math.min(...rows.map(({ benchInnings }) => benchInnings));
    const mostBenchInnings = Math.max(...rows.map(({ benchInnings }) => benchInnings));
    const leastBenchedNames =
        mostBenchInnings - fewestBenchInnings > 1 ? listNames((row) => row.benchInnings === fewestBenchInnings) : [];
    const benchComparison = `${formatCount(fewestBenchInnings, 'inning')} while others sit ${mostBenchInnings}.`;
    const shortPlayNames = listNames((row) => hasMandatoryPlay && defense.length - row.benchInnings < MANDATORY_INNING_COUNT);
    const newPitcherNames = listNames((row) => row.pitchingInnings > 0 && !playsPosition(row.player, 'P'));
    const newCatcherNames = listNames((row) => row.catchingInnings > 0 && !playsPosition(row.player, 'C'));
    return [
        ...describeSubjects(
            shortPlayNames,
            'needs six outs in the field for mandatory play.',
            'need six outs in the field for mandatory play.'
        ),
        ...describeSubjects(leastBenchedNames, `sits ${benchComparison}`, `sit ${benchComparison}`).map(
            (text) => `Bench time is uneven: ${text}`
        ),
        ...describeSubjects(
            listNames((row) => row.repeatedBenchInnings > 0),
            'sits twice in a row.',
            'sit twice in a row.'
        ),
        ...describeSubjects(
            listNames((row) => row.infieldInnings === 0),
            'has no infield inning.',
            'have no infield inning.'
        ),
        ...describeSubjects(newPitcherNames, 'pitches but isn’t listed as a pitcher.', 'pitch but aren’t listed as pitchers.'),
        ...describeSubjects(newCatcherNames, 'catches but isn’t listed as a catcher.', 'catch but aren’t listed as catchers.'),
    ];
}

/** True if every inning has as many fielders as the available players allow. */
export function isDefenseComplete({ players, fielderCount }: Rotation, defense: readonly Defense[]): boolean {
    return defense.every((inningDefense) => Object.keys(inningDefense).length >= Math.min(players.length, fielderCount));
}

/** Names every rule that the result of `fillFairly` could not meet. */
export function findRotationWarnings(
    rotation: Rotation,
    defense: readonly Defense[],
    getName: GetName,
    hasMandatoryPlay: boolean
): string[] {
    const listInnings = (isMatch: (inningDefense: Defense) => boolean): string =>
        formatList(defense.flatMap((inningDefense, index) => (isMatch(inningDefense) ? [index + 1] : [])));
    const unfilledWarnings = (['P', 'C'] as const).flatMap((position) => {
        const innings = listInnings((inningDefense) => !inningDefense[position]);
        return innings ? [`Nobody is free to ${position === 'P' ? 'pitch' : 'catch'} within the limits in inning ${innings}.`] : [];
    });
    const setIds = new Set(defense.flatMap((inningDefense) => Object.values(inningDefense)));
    const unavailableNames = [...setIds].filter((playerId) => !rotation.players.some(({ id }) => id === playerId)).map(getName);
    const missingCount = rotation.fielderCount - rotation.players.length;
    return [
        ...describeSubjects(unavailableNames, 'is in the field but isn’t coming.', 'are in the field but aren’t coming.'),
        ...(missingCount > 0 ? [`You are ${formatCount(missingCount, 'player')} short, so not every position is filled.`] : []),
        ...unfilledWarnings,
        ...findPitchLimitWarnings(rotation, defense, getName),
        ...findFairnessWarnings(rotation, defense, getName, hasMandatoryPlay),
    ];
}
