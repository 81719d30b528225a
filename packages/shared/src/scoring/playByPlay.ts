import { formatCount } from '../format/count';
import type { Participant, PlayEntry } from '../schemas/playEvent';
import { createPlaySentence, createTextContext } from './describePlay';
import type { GameLog } from './gameLog';
import { getBatterId, getBattingSide } from './gameQueries';
import type { PlayRecord } from './gameState';
import { formatHalfInning, PITCH_LABELS } from './labels';
import { isHit, type Half, type PitchType, type ResultType, type Side } from './playTypes';
import type { Sentence, TextContext } from './text/sentence';

export interface PlayByPlayItem extends Sentence {
    /** The play that the sentence describes; for an unfinished plate appearance, its first pitch. */
    id: string;
    ts: string;
    type: 'plateAppearance' | 'unfinishedPlateAppearance' | 'runnerPlay' | 'note';
    /** The score after a run, the outs after an out, or else the pitch sequence. Can be empty. */
    detail: string;
    /** Every play of the item in game order: a plate appearance's pitches, then its result. */
    playIds: string[];
    pitches: PitchType[];
    battingSide: Side;
    batterId: string;
    pitcherId: string | null;
    result: ResultType | null;
    runCount: number;
    rbi: number;
    /** True for a hit or a scoring play, which are shown with a bold headline and an accented badge. */
    isEmphasized: boolean;
}

interface PlayByPlayHalf {
    inning: number;
    half: Half;
    battingSide: Side;
    /** "Bottom 4th · Hawks". */
    title: string;
    runCount: number;
    items: PlayByPlayItem[];
}

interface PlayByPlayOptions {
    /** Overrides the names that the log holds. */
    currentPlayers?: readonly Participant[];
    /** Includes entries such as a name edit, which only a scorer needs to see. */
    includesBookkeeping?: boolean;
}

const BOOKKEEPING_KINDS: readonly PlayEntry['kind'][] = [
    'editPlayer',
    'closeOrder',
    'setBatter',
    'changeDefensePlan',
    'changeRules',
    'swapSides',
    'adjustSituation',
    'adjustPitchCount',
];

function getPitches(records: readonly PlayRecord[]): PitchType[] {
    return records.flatMap(({ entry }) =>
        (entry.kind === 'pitch' || entry.kind === 'result') && entry.pitch ? [entry.pitch] : []
    );
}

/** Returns "Ball, strike, ball". */
function formatPitchSequence(pitches: readonly PitchType[]): string {
    const text = pitches
        .map((pitch) => (pitch === 'calledStrike' || pitch === 'swingingStrike' ? 'strike' : PITCH_LABELS[pitch].toLowerCase()))
        .join(', ');
    return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatScore({ scoreAfter }: PlayRecord, { state: { teams } }: TextContext): string {
    const sides: Side[] = scoreAfter.home > scoreAfter.away ? ['home', 'away'] : ['away', 'home'];
    return sides.map((side) => `${teams[side].name} ${scoreAfter[side]}`).join(', ');
}

function formatDetail(record: PlayRecord, pitches: readonly PitchType[], context: TextContext): string {
    if (record.gameEndReason) return record.entry.kind === 'finalScore' ? '' : `Final: ${formatScore(record, context)}`;
    const parts = [
        record.movements.some(({ isRun }) => isRun) && formatScore(record, context),
        (record.movements.some(({ out }) => out) || record.entry.kind === 'automaticOut') && formatCount(record.outsAfter, 'out'),
        record.halfEndReason === 'runCap' && 'Run limit reached',
    ].filter(Boolean);
    if (parts.length > 0) return parts.join(' · ');
    return pitches.length === 1 && record.entry.kind === 'result' ? 'First pitch' : formatPitchSequence(pitches);
}

function getItemType({ kind }: PlayEntry): PlayByPlayItem['type'] {
    if (kind === 'result' || kind === 'automaticOut') return 'plateAppearance';
    if (kind === 'pitch') return 'unfinishedPlateAppearance';
    return kind === 'runner' ? 'runnerPlay' : 'note';
}

function createItem(record: PlayRecord, records: readonly PlayRecord[], context: TextContext): PlayByPlayItem {
    const pitches = getPitches(records);
    const result = record.entry.kind === 'result' ? record.entry.result : null;
    const runCount = record.movements.filter(({ isRun }) => isRun).length;
    return {
        ...createPlaySentence(record, context),
        id: record.id,
        ts: record.ts,
        type: getItemType(record.entry),
        detail: formatDetail(record, pitches, context),
        playIds: records.map(({ id }) => id),
        pitches,
        battingSide: getBattingSide(record),
        batterId: record.batterId,
        pitcherId: record.pitcherId,
        result,
        runCount,
        rbi: record.rbi,
        isEmphasized: runCount > 0 || (result !== null && isHit(result)),
    };
}

function createHalfItems(records: readonly PlayRecord[], context: TextContext, includesBookkeeping: boolean): PlayByPlayItem[] {
    const items: PlayByPlayItem[] = [];
    let pitchRecords: PlayRecord[] = [];
    for (const record of records) {
        const type = getItemType(record.entry);
        if (type === 'unfinishedPlateAppearance') {
            pitchRecords.push(record);
        } else if (type === 'plateAppearance') {
            items.push(createItem(record, [...pitchRecords, record], context));
            pitchRecords = [];
        } else if (includesBookkeeping || !BOOKKEEPING_KINDS.includes(record.entry.kind)) {
            items.push(createItem(record, [record], context));
        }
    }
    const [firstPitch] = pitchRecords;
    if (!firstPitch) return items;

    const { state, getName } = context;
    const isAtBat = state.status !== 'final' && state.inning === firstPitch.inning && state.half === firstPitch.half;
    const batterId = isAtBat ? getBatterId(state) : firstPitch.batterId;
    const headline = `${getName(batterId)} ${isAtBat ? 'is at bat' : 'was still at bat'}.`;
    return [...items, { ...createItem(firstPitch, pitchRecords, context), batterId, headline }];
}

/** Returns the half-innings and their items in game order; reverse both for a newest-first feed. */
export function buildPlayByPlay(
    { plays, state }: Pick<GameLog, 'plays' | 'state'>,
    { currentPlayers, includesBookkeeping = false }: PlayByPlayOptions = {}
): PlayByPlayHalf[] {
    const context = createTextContext(state, currentPlayers);
    const groups: { inning: number; half: Half; records: PlayRecord[] }[] = [];
    for (const record of plays) {
        if (record.entry.kind === 'start') continue;
        const group = groups[groups.length - 1];
        const isSameHalf = group?.inning === record.inning && group.half === record.half;
        // A game ended between half-innings does not open the next one.
        const isLateEnding = record.entry.kind === 'endGame' || record.entry.kind === 'finalScore';
        if (group && (isSameHalf || isLateEnding)) group.records.push(record);
        else groups.push({ inning: record.inning, half: record.half, records: [record] });
    }
    return groups
        .map(({ inning, half, records }) => {
            const battingSide = getBattingSide({ half });
            const team = state.teams[battingSide];
            return {
                inning,
                half,
                battingSide,
                title: `${formatHalfInning({ inning, half })} · ${team.name}`,
                runCount: team.runsByInning[inning - 1] ?? 0,
                items: createHalfItems(records, context, includesBookkeeping),
            };
        })
        .filter(({ items }) => items.length > 0);
}
