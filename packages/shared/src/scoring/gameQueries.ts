import { FIELD_POSITIONS, type Defense, type FieldPosition } from '../roster/positions';
import type { GamePlayer, GameState, Runner, TeamState } from './gameState';
import { getOppositeSide, type Half, type Side } from './playTypes';

export type GameResult = 'W' | 'L' | 'T';

export function getBattingSide({ half }: { half: Half }): Side {
    return half === 'top' ? 'away' : 'home';
}

export function getFieldingSide({ half }: { half: Half }): Side {
    return half === 'top' ? 'home' : 'away';
}

export function getBattingTeam(state: GameState): TeamState {
    return state.teams[getBattingSide(state)];
}

export function getFieldingTeam(state: GameState): TeamState {
    return state.teams[getFieldingSide(state)];
}

export function findTeamPlayer(team: TeamState, playerId: string | null): GamePlayer | undefined {
    return team.players.find((player) => player.id === playerId);
}

export function findPlayer(state: GameState, playerId: string | null): GamePlayer | undefined {
    return findTeamPlayer(state.teams.away, playerId) ?? findTeamPlayer(state.teams.home, playerId);
}

/** Returns an empty string before the game has started. */
export function getBatterId(state: GameState): string {
    const team = getBattingTeam(state);
    return team.battingOrder[team.battingIndex]?.playerId ?? '';
}

/** Returns null in coach pitch, where no child is charged with pitches or runs. */
export function getPitcherId(state: GameState): string | null {
    return state.rules.isCoachPitch ? null : getFieldingTeam(state).defense.P;
}

export function findRunner(state: GameState, base: number): Runner | undefined {
    return state.runners.find((runner) => runner.base === base);
}

/** True if every base behind `base` is occupied, so that its runner must advance when the batter does. */
export function isForced(state: GameState, base: number): boolean {
    return state.runners.filter((runner) => runner.base < base).length === base - 1;
}

export function findPosition(defense: Defense, playerId: string): FieldPosition | undefined {
    return FIELD_POSITIONS.find((position) => defense[position] === playerId);
}

/** Returns -1 if `playerId` holds no slot. */
export function findBattingIndex(team: TeamState, playerId: string): number {
    return team.battingOrder.findIndex((slot) => slot.playerId === playerId);
}

export function isAutomaticOutDue(state: GameState): boolean {
    const team = getBattingTeam(state);
    return team.battingOrder[team.battingIndex]?.status === 'automaticOut';
}

/** Returns the run cap of the current half-inning, or null if it has none. */
export function getRunCap({ rules, inning }: GameState): number | null {
    return rules.isRunCapLiftedInLastInning && inning >= rules.innings ? null : rules.runCap;
}

export function getHalfInningRuns(state: GameState): number {
    return getBattingTeam(state).runsByInning[state.inning - 1] ?? 0;
}

/** Returns null for a tie or a game that is not final. */
function getWinningSide({ ending, teams }: GameState): Side | null {
    if (ending?.forfeitingSide) return getOppositeSide(ending.forfeitingSide);
    if (!ending || teams.away.runs === teams.home.runs) return null;
    return teams.away.runs > teams.home.runs ? 'away' : 'home';
}

/** Returns the result for `state.ourSide`, or null if the game is not final. */
export function getGameResult(state: GameState): GameResult | null {
    if (state.status !== 'final') return null;
    const winningSide = getWinningSide(state);
    if (winningSide === null) return 'T';
    return winningSide === state.ourSide ? 'W' : 'L';
}
