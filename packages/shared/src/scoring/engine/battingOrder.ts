import type { EntryOfKind } from '../../schemas/playEvent';
import { findBattingIndex, getBattingSide } from '../gameQueries';
import type { BattingSlot, TeamState } from '../gameState';
import { createPlaceholder, isPlaceholderId } from '../participants';
import { MAXIMUM_BATTER_COUNT, MAXIMUM_PLAYER_COUNT } from '../playTypes';
import { removeFielder, replaceFielder } from './defense';
import { admitPlayer, updatePlayer, type Draft } from './draft';

export function createSlot(playerId: string): BattingSlot {
    return { playerId, playerIds: [playerId], status: 'active' };
}

function updateSlot(team: TeamState, battingIndex: number, changes: Partial<BattingSlot>): void {
    team.battingOrder = team.battingOrder.map((slot, index) => (index === battingIndex ? { ...slot, ...changes } : slot));
}

export function appendPlaceholderBatter(team: TeamState): void {
    const placeholder = createPlaceholder(team, 'Batter', team.battingOrder.length + 1);
    admitPlayer(team, placeholder);
    team.battingOrder = [...team.battingOrder, createSlot(placeholder.id)];
}

/** Moves to the first slot from `battingIndex` on that is not skipped. Validation keeps one active slot in every order. */
function moveToSlot(team: TeamState, battingIndex: number): void {
    const canGrow =
        team.isOrderOpen && team.battingOrder.length < MAXIMUM_BATTER_COUNT && team.players.length < MAXIMUM_PLAYER_COUNT;
    if (canGrow && battingIndex === team.battingOrder.length) appendPlaceholderBatter(team);
    team.battingIndex = battingIndex % team.battingOrder.length;
    if (team.battingOrder[team.battingIndex]?.status === 'skipped') moveToSlot(team, team.battingIndex + 1);
}

export function advanceBatter(team: TeamState): void {
    moveToSlot(team, team.battingIndex + 1);
}

/** Returns the closest active batter before the one due up. */
export function findPreviousBatterId({ battingOrder, battingIndex }: TeamState): string | undefined {
    const rotatedOrder = [...battingOrder.slice(battingIndex), ...battingOrder.slice(0, battingIndex)];
    return rotatedOrder.reverse().find((slot) => slot.status === 'active')?.playerId;
}

export function replaceRunner(draft: Draft, replacedPlayerId: string, playerId: string): void {
    draft.runners = draft.runners.map((runner) => (runner.playerId === replacedPlayerId ? { ...runner, playerId } : runner));
    draft.lastPlay.replacedPlayerId = replacedPlayerId;
}

/** Covers a pinch hitter, a pinch runner, a defensive replacement and a re-entry. */
export function applySubstitution(draft: Draft, { side, player, battingIndex }: EntryOfKind<'substitution'>): void {
    const team = draft.teams[side];
    const slot = team.battingOrder[battingIndex];
    if (!slot) return;
    admitPlayer(team, player);
    updateSlot(team, battingIndex, {
        playerId: player.id,
        playerIds: [...new Set([...slot.playerIds, player.id])],
        status: 'active',
    });
    replaceRunner(draft, slot.playerId, player.id);
    replaceFielder(team, slot.playerId, player.id);
    if (side === getBattingSide(draft) && battingIndex === team.battingIndex && draft.strikes === 2) {
        draft.plateAppearance.strikeoutBatterId ??= slot.playerId;
    }
}

/** A player who left and came back resumes the same slot. */
export function applyAddBatter(draft: Draft, { side, player, battingIndex }: EntryOfKind<'addBatter'>): void {
    const team = draft.teams[side];
    admitPlayer(team, player);
    const formerIndex = findBattingIndex(team, player.id);
    if (formerIndex !== -1) {
        updateSlot(team, formerIndex, { status: 'active' });
        return;
    }
    const index = battingIndex ?? team.battingOrder.length;
    team.battingOrder = [...team.battingOrder.slice(0, index), createSlot(player.id), ...team.battingOrder.slice(index)];
    const isBatterInBox = side === getBattingSide(draft) && draft.plateAppearance.pitchCount > 0;
    if (index < team.battingIndex || (index === team.battingIndex && isBatterInBox)) team.battingIndex += 1;
}

export function applyRemovePlayer(draft: Draft, { side, playerId, isAutomaticOut }: EntryOfKind<'removePlayer'>): void {
    const team = draft.teams[side];
    updatePlayer(team, playerId, () => ({ hasLeft: true }));
    updateSlot(team, findBattingIndex(team, playerId), { status: isAutomaticOut ? 'automaticOut' : 'skipped' });
    removeFielder(team, playerId);
    moveToSlot(team, team.battingIndex);
}

export function applyCloseOrder(draft: Draft, { side, batterCount }: EntryOfKind<'closeOrder'>): void {
    const team = draft.teams[side];
    const droppedIds = team.battingOrder.slice(batterCount).map((slot) => slot.playerId);
    const referencedIds = [...Object.values(team.defense), ...team.pitcherIds, ...draft.runners.map((runner) => runner.playerId)];
    team.players = team.players.filter(({ id, batting }) => {
        const isUnused = isPlaceholderId(id) && batting.pa + batting.r === 0 && !referencedIds.includes(id);
        return !(isUnused && droppedIds.includes(id));
    });
    team.battingOrder = team.battingOrder.slice(0, batterCount);
    team.isOrderOpen = false;
    moveToSlot(team, team.battingIndex);
}
