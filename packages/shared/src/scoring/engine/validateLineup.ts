import type { Defense } from '../../roster/positions';
import type { GameRules } from '../../schemas/gameRules';
import type { EntryOfKind, Participant, StartEntry } from '../../schemas/playEvent';
import { findBattingIndex, findRunner, findTeamPlayer, getBatterId, getBattingSide, getBattingTeam } from '../gameQueries';
import type { GameState } from '../gameState';
import { isPlaceholderId } from '../participants';
import { getOppositeSide, MAXIMUM_BATTER_COUNT, MAXIMUM_PLAYER_COUNT, SIDES, type Side } from '../playTypes';
import type { RefusalCode } from '../refusals';

export function validatePlayerIds(players: readonly Participant[], playerIds: readonly string[]): RefusalCode | null {
    if (new Set(playerIds).size < playerIds.length) return 'duplicatePlayer';
    return playerIds.every((playerId) => players.some(({ id }) => id === playerId)) ? null : 'unknownPlayer';
}

export function validateDefenses(
    rules: GameRules,
    players: readonly Participant[],
    defenses: readonly Defense[]
): RefusalCode | null {
    for (const defense of defenses) {
        if (defense.SF && rules.fielderCount < 10) return 'invalidPosition';
        const code = validatePlayerIds(players, Object.values(defense).filter(Boolean));
        if (code) return code;
    }
    return null;
}

/** Placeholder ids name their team, so that the engine never generates an id that the other team uses. */
function isOtherTeamPlaceholder(playerId: string, isOurs: boolean): boolean {
    return isPlaceholderId(playerId) && playerId.startsWith('our-') !== isOurs;
}

export function validateStart({ rules, ourSide, teams }: StartEntry): RefusalCode | null {
    const playerIds = [...teams.away.players, ...teams.home.players].map(({ id }) => id);
    if (new Set(playerIds).size < playerIds.length) return 'duplicatePlayer';
    for (const side of SIDES) {
        const { players, battingOrder, defensePlan } = teams[side];
        if (players.some(({ id }) => isOtherTeamPlaceholder(id, side === ourSide))) return 'playerOnOtherTeam';
        const code = validatePlayerIds(players, battingOrder) ?? validateDefenses(rules, players, defensePlan);
        if (code) return code;
    }
    return null;
}

function validateAdmission(state: GameState, side: Side, { id }: Participant): RefusalCode | null {
    const team = state.teams[side];
    if (findTeamPlayer(state.teams[getOppositeSide(side)], id) || isOtherTeamPlaceholder(id, team.isOurs))
        return 'playerOnOtherTeam';
    return !findTeamPlayer(team, id) && team.players.length >= MAXIMUM_PLAYER_COUNT ? 'tooManyPlayers' : null;
}

export function validateSubstitution(
    state: GameState,
    { side, player, battingIndex }: EntryOfKind<'substitution'>
): RefusalCode | null {
    const team = state.teams[side];
    const slot = team.battingOrder[battingIndex];
    if (!slot) return 'invalidBattingSlot';
    if (findBattingIndex(team, player.id) !== -1) return 'playerAlreadyInOrder';
    const runnerIds = state.runners.map((runner) => runner.playerId);
    if (runnerIds.includes(player.id) && runnerIds.includes(slot.playerId)) return 'playerUnavailable';
    return validateAdmission(state, side, player);
}

export function validateCourtesyRunner(state: GameState, { base, player }: EntryOfKind<'courtesyRunner'>): RefusalCode | null {
    if (!findRunner(state, base)) return 'noRunnerOnBase';
    const isOnField = player.id === getBatterId(state) || state.runners.some((runner) => runner.playerId === player.id);
    if (isOnField || findTeamPlayer(getBattingTeam(state), player.id)?.hasLeft) return 'playerUnavailable';
    return validateAdmission(state, getBattingSide(state), player);
}

export function validateAddBatter(
    state: GameState,
    { side, player, battingIndex = 0 }: EntryOfKind<'addBatter'>
): RefusalCode | null {
    const { battingOrder } = state.teams[side];
    const slot = battingOrder.find(({ playerId }) => playerId === player.id);
    if (slot) return slot.status === 'active' ? 'playerAlreadyInOrder' : null;
    if (battingOrder.length >= MAXIMUM_BATTER_COUNT) return 'tooManyPlayers';
    return battingIndex > battingOrder.length ? 'invalidBattingSlot' : validateAdmission(state, side, player);
}

export function validateRemovePlayer(state: GameState, { side, playerId }: EntryOfKind<'removePlayer'>): RefusalCode | null {
    const team = state.teams[side];
    if (!findTeamPlayer(team, playerId)) return 'unknownPlayer';
    return team.battingOrder.some((slot) => slot.status === 'active' && slot.playerId !== playerId) ? null : 'lastBatter';
}

export function validateCloseOrder(state: GameState, { side, batterCount }: EntryOfKind<'closeOrder'>): RefusalCode | null {
    const { battingOrder } = state.teams[side];
    if (batterCount > battingOrder.length) return 'invalidBattingSlot';
    return battingOrder.slice(0, batterCount).some((slot) => slot.status === 'active') ? null : 'lastBatter';
}

export function validateChangePitcher(state: GameState, { side, player }: EntryOfKind<'changePitcher'>): RefusalCode | null {
    const team = state.teams[side];
    if (team.defense.P === player.id && team.proposedPitcherId === null) return 'playerAlreadyPitching';
    return validateAdmission(state, side, player);
}

export function validateChangeDefense(state: GameState, { side, defense }: EntryOfKind<'changeDefense'>): RefusalCode | null {
    const team = state.teams[side];
    const playerIds = Object.values(defense);
    if (!defense.P && playerIds.includes(team.defense.P)) return 'playerAlreadyPitching';
    if (team.players.some(({ id, hasLeft }) => hasLeft && playerIds.includes(id))) return 'playerUnavailable';
    return validateDefenses(state.rules, team.players, [defense]);
}
