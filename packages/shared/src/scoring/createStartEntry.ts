import { FIELD_POSITIONS, type Defense } from '../roster/positions';
import type { GameRules } from '../schemas/gameRules';
import type { Participant, StartEntry, TeamSnapshot } from '../schemas/playEvent';
import { assignPosition } from './engine/defense';
import { createParticipant } from './participants';
import { MAXIMUM_PLANNED_INNING_COUNT, type Side } from './playTypes';

export interface TeamSetup {
    name: string;
    /** Everyone present, including the bench. Roster players can be passed as they are. */
    players?: readonly Participant[];
    /** If empty, the order is open and starts with "Batter 1". */
    battingOrder?: readonly string[];
    /** Index 0 is the first inning. Without a pitcher there, "Pitcher 1" starts. */
    defensePlan?: readonly Defense[];
}

export interface GameSetup {
    rules: GameRules;
    ourSide: Side;
    ourTeam: TeamSetup;
    opponent: TeamSetup;
}

/** A lineup may be saved with warnings, so this drops unknown players, duplicates and unused positions. */
export function normalizeDefensePlan(
    defensePlan: readonly Defense[],
    players: readonly Participant[],
    rules: GameRules
): Defense[] {
    return defensePlan.slice(0, MAXIMUM_PLANNED_INNING_COUNT).map((plannedDefense) => {
        const unassignedIds = new Set(players.map((player) => player.id));
        const defense: Defense = {};
        for (const position of FIELD_POSITIONS.slice(0, rules.fielderCount)) {
            const playerId = plannedDefense[position];
            if (playerId && unassignedIds.delete(playerId)) defense[position] = playerId;
        }
        return defense;
    });
}

/** The planned first-inning pitcher, if another one, takes the position that `pitcherId` leaves. */
export function setStartingPitcher([firstDefense = {}, ...laterDefenses]: readonly Defense[], pitcherId: string): Defense[] {
    return [assignPosition(firstDefense, 'P', pitcherId), ...laterDefenses];
}

function createTeamSnapshot(
    { name, players = [], battingOrder = [], defensePlan = [] }: TeamSetup,
    rules: GameRules
): TeamSnapshot {
    const batterIds = [...new Set(battingOrder)].filter((playerId) => players.some((player) => player.id === playerId));
    return {
        name,
        players: players.map(createParticipant),
        battingOrder: batterIds,
        isOrderOpen: batterIds.length === 0,
        defensePlan: normalizeDefensePlan(defensePlan, players, rules),
    };
}

/** Builds the snapshot that opens every log. For a game without a scorer, follow it with a `finalScore` entry. */
export function createStartEntry({ rules, ourSide, ourTeam, opponent }: GameSetup): StartEntry {
    const [away, home] = ourSide === 'away' ? [ourTeam, opponent] : [opponent, ourTeam];
    return {
        kind: 'start',
        rules,
        ourSide,
        teams: { away: createTeamSnapshot(away, rules), home: createTeamSnapshot(home, rules) },
    };
}
