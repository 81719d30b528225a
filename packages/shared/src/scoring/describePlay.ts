import { formatCount } from '../format/count';
import { formatPlayerName } from '../format/playerName';
import { FIELD_POSITIONS, POSITION_NAMES } from '../roster/positions';
import type { EntryOfKind, Participant, PitchEntry } from '../schemas/playEvent';
import { isBall } from './countRules';
import { findPlayer, getBattingSide } from './gameQueries';
import type { GameState, PlayRecord } from './gameState';
import { formatBase, formatOrdinal, PITCH_LABELS } from './labels';
import { isPlaceholderId } from './participants';
import { describeResult, describeRunnerPlay } from './text/describeMovement';
import { createSentence, type Sentence, type TextContext } from './text/sentence';

/** `currentPlayers`, such as the roster, overrides the names that the log holds. */
export function createTextContext(state: GameState, currentPlayers: readonly Participant[] = []): TextContext {
    const getName = (playerId: string | null): string => {
        const player = currentPlayers.find(({ id }) => id === playerId) ?? findPlayer(state, playerId);
        if (!player) return 'the batter';
        const isOnlyNumbered =
            player.jersey !== null && isPlaceholderId(player.id) && /^(Batter|Pitcher) \d+$/.test(player.firstName);
        return isOnlyNumbered ? `#${player.jersey}` : formatPlayerName(player);
    };
    return { state, getName };
}

function describePitch({ balls, strikes, isCoachPitch }: PlayRecord, { pitch, errors }: PitchEntry, batterName: string): string {
    if (errors?.length) return `Foul fly by ${batterName} is dropped for an error`;
    if (isBall(pitch)) return isCoachPitch ? `Ball to ${batterName}` : `Ball ${balls + 1} to ${batterName}`;
    if (pitch === 'foul' || pitch === 'foulTip' || pitch === 'foulBunt') return `${PITCH_LABELS[pitch]} by ${batterName}`;
    return `Strike ${strikes + 1} to ${batterName}`;
}

function describeGameEnd({ reason, forfeitingSide }: EntryOfKind<'endGame'>, { state }: TextContext): string {
    if (forfeitingSide) return `Forfeit by ${state.teams[forfeitingSide].name}`;
    if (reason === 'runRule') return 'The game ends by the run rule';
    return reason === 'timeLimit' ? 'The game ends at the time limit' : 'The game is called';
}

function describeDefenseChange({ defense }: EntryOfKind<'changeDefense'>, { getName }: TextContext): string {
    const clauses = FIELD_POSITIONS.flatMap((position) => {
        const playerId = defense[position];
        return playerId ? [`${getName(playerId)} to ${POSITION_NAMES[position].toLowerCase()}`] : [];
    });
    return clauses.join(', ') || 'No change in the field';
}

/** Returns the sentence for one play. */
export function createPlaySentence(record: PlayRecord, context: TextContext): Sentence {
    const { entry } = record;
    const {
        getName,
        state: { teams },
    } = context;
    const createNote = (text: string): Sentence => createSentence(null, text);
    switch (entry.kind) {
        case 'start':
            return createNote('Play ball');
        case 'pitch':
            return createNote(describePitch(record, entry, getName(record.batterId)));
        case 'result':
            return describeResult(record, entry, context);
        case 'runner':
            return describeRunnerPlay(record, context);
        case 'automaticOut':
            return createSentence('OUT', `Automatic out for ${getName(record.batterId)}`);
        case 'substitution':
            return createNote(`${getName(entry.player.id)} comes in for ${getName(record.replacedPlayerId)}`);
        case 'courtesyRunner':
            return createNote(
                `${getName(entry.player.id)} runs for ${getName(record.replacedPlayerId)} at ${formatBase(entry.base)}`
            );
        case 'addBatter':
            return createNote(`${getName(entry.player.id)} joins the batting order`);
        case 'removePlayer':
            return createNote(`${getName(entry.playerId)} leaves the game`);
        case 'setBatter':
            return createNote(
                `The ${formatOrdinal(entry.battingIndex + 1)} batter is up for ${teams[getBattingSide(record)].name}`
            );
        case 'closeOrder':
            return createNote(`The order for ${teams[entry.side].name} has ${formatCount(entry.batterCount, 'batter')}`);
        case 'editPlayer':
            return createNote(`Name or number updated for ${getName(entry.player.id)}`);
        case 'changePitcher':
            if (entry.player.id === record.replacedPlayerId) return createNote(`${getName(entry.player.id)} stays in to pitch`);
            return createNote(`${getName(entry.player.id)} comes in to pitch for ${getName(record.replacedPlayerId)}`);
        case 'changeDefense':
            return createNote(describeDefenseChange(entry, context));
        case 'changeDefensePlan':
            return createNote('Fielding plan updated');
        case 'changeRules':
            return createNote('Game rules changed');
        case 'swapSides':
            return createNote('Home and away swapped');
        case 'adjustSituation':
            return createNote('Count, outs or runners corrected');
        case 'adjustScore':
            return createNote(
                `Score corrected: ${formatCount(entry.runs, 'run')} for ${teams[entry.side].name} in the ${formatOrdinal(entry.inning)}`
            );
        case 'adjustPitchCount':
            return createNote(`Pitch count for ${getName(entry.playerId)} corrected to ${entry.pitchCount}`);
        case 'endHalf':
            return createNote('The half-inning is ended');
        case 'endGame':
            return createNote(describeGameEnd(entry, context));
        case 'finalScore':
            return createNote(`Final score: ${teams.away.name} ${entry.away}, ${teams.home.name} ${entry.home}`);
        case 'suspend':
            return createNote('The game is suspended');
        case 'resume':
            return createNote('The game resumes');
        case 'reopen':
            return createNote('The game is reopened');
    }
}

/** Describes one play in one line. `state` is the game's latest state. */
export function describePlay(state: GameState, record: PlayRecord, currentPlayers?: readonly Participant[]): string {
    const { headline, rest } = createPlaySentence(record, createTextContext(state, currentPlayers));
    return headline + rest;
}

/** Returns, for example, "Ball 2 to Maya R.", in constant time; null before the game has started. */
export function describeLastPlay(state: GameState, currentPlayers?: readonly Participant[]): string | null {
    return state.lastPlay && describePlay(state, state.lastPlay, currentPlayers);
}
