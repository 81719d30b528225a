import type { EntryOfKind, PlayEntry } from '../schemas/playEvent';
import {
    validateAddBatter,
    validateChangeDefense,
    validateChangePitcher,
    validateCloseOrder,
    validateCourtesyRunner,
    validateDefenses,
    validatePlayerIds,
    validateRemovePlayer,
    validateStart,
    validateSubstitution,
} from './engine/validateLineup';
import { validateMovement, validatePitch } from './engine/validatePlay';
import { getBattingSide, getBattingTeam, isAutomaticOutDue } from './gameQueries';
import type { GameState } from './gameState';
import type { RefusalCode } from './refusals';

const KINDS_ALLOWED_WHILE_STOPPED: readonly PlayEntry['kind'][] = [
    'editPlayer',
    'changeRules',
    'adjustScore',
    'adjustPitchCount',
    'finalScore',
];

function validateStatus({ status }: GameState, kind: PlayEntry['kind']): RefusalCode | null {
    if (kind === 'start') return status === 'notStarted' ? null : 'gameAlreadyStarted';
    if (status === 'notStarted') return 'gameNotStarted';
    if (kind === 'resume') return status === 'suspended' ? null : 'gameNotSuspended';
    if (kind === 'reopen') return status === 'final' ? null : 'gameNotFinal';
    if (status === 'live' || KINDS_ALLOWED_WHILE_STOPPED.includes(kind)) return null;
    if (status === 'suspended') return kind === 'endGame' ? null : 'gameSuspended';
    return 'gameFinal';
}

function validateSituation(state: GameState, { runners = [] }: EntryOfKind<'adjustSituation'>): RefusalCode | null {
    if (new Set(runners.map(({ base }) => base)).size < runners.length) return 'baseOccupied';
    return validatePlayerIds(
        getBattingTeam(state).players,
        runners.map(({ playerId }) => playerId)
    );
}

function validateScore(state: GameState, { side, inning }: EntryOfKind<'adjustScore'>): RefusalCode | null {
    const isCurrentHalf = state.status !== 'final' && side === getBattingSide(state) && inning === state.inning;
    return isCurrentHalf || inning <= state.teams[side].runsByInning.length ? null : 'inningNotPlayed';
}

function validateContent(state: GameState, entry: PlayEntry): RefusalCode | null {
    switch (entry.kind) {
        case 'start':
            return validateStart(entry);
        case 'pitch':
            return isAutomaticOutDue(state) ? 'automaticOutDue' : validatePitch(state, entry);
        case 'result':
            return isAutomaticOutDue(state) ? 'automaticOutDue' : validateMovement(state, entry);
        case 'runner':
            return validateMovement(state, entry);
        case 'automaticOut':
            return isAutomaticOutDue(state) ? null : 'automaticOutNotDue';
        case 'substitution':
            return validateSubstitution(state, entry);
        case 'courtesyRunner':
            return validateCourtesyRunner(state, entry);
        case 'addBatter':
            return validateAddBatter(state, entry);
        case 'removePlayer':
            return validateRemovePlayer(state, entry);
        case 'setBatter': {
            const slot = getBattingTeam(state).battingOrder[entry.battingIndex];
            return slot && slot.status !== 'skipped' ? null : 'invalidBattingSlot';
        }
        case 'closeOrder':
            return validateCloseOrder(state, entry);
        case 'editPlayer':
            return validatePlayerIds(state.teams[entry.side].players, [entry.player.id]);
        case 'changePitcher':
            return validateChangePitcher(state, entry);
        case 'changeDefense':
            return validateChangeDefense(state, entry);
        case 'changeDefensePlan':
            return validateDefenses(state.rules, state.teams[entry.side].players, entry.defensePlan);
        case 'swapSides':
            return state.teams.away.runsByInning.length === 0 && state.runners.length === 0 ? null : 'playAlreadyRecorded';
        case 'adjustSituation':
            return validateSituation(state, entry);
        case 'adjustScore':
            return validateScore(state, entry);
        case 'adjustPitchCount':
            return validatePlayerIds(state.teams[entry.side].players, [entry.playerId]);
        case 'endGame':
            return (entry.reason === 'forfeit') === (entry.forfeitingSide !== undefined) ? null : 'forfeitingSideMismatch';
        case 'changeRules':
        case 'endHalf':
        case 'finalScore':
        case 'suspend':
        case 'resume':
        case 'reopen':
            return null;
    }
}

/** Returns why `entry` is illegal in `state`, or null if it is legal. `entry` must satisfy `playEntrySchema`. */
export function validateEntry(state: GameState, entry: PlayEntry): RefusalCode | null {
    return validateStatus(state, entry.kind) ?? validateContent(state, entry);
}
