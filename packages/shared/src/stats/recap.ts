// A recap names a child only for something positive. Outs, errors, walks and runs allowed are never attributed.
import { formatCount } from '../format/count';
import { formatList } from '../format/list';
import type { Participant } from '../schemas/playEvent';
import { createTextContext } from '../scoring/describePlay';
import type { GameLog } from '../scoring/gameLog';
import type { GameState, PlayRecord } from '../scoring/gameState';
import { formatBatterLine, formatOrdinal, RESULT_LABELS } from '../scoring/labels';
import { isPlaceholderId } from '../scoring/participants';
import { getOppositeSide, isHit, OUTS_PER_HALF, type EndReason } from '../scoring/playTypes';
import { addPeriod, type TextContext } from '../scoring/text/sentence';
import { computeBoxScore, type BattingRow, type BoxScore, type PitchingRow, type TeamBoxScore } from './boxScore';
import { formatInningsPitched } from './rates';

const FEATURED_BATTER_COUNT = 3;
const FEATURED_PITCHER_COUNT = 2;
const BIG_INNING_RUN_COUNT = 3;
const COMEBACK_RUN_COUNT = 2;

const ENDING_SENTENCES: Partial<Record<EndReason, string>> = {
    timeLimit: 'The game ended at the time limit',
    called: 'The game was called early',
};

export interface Recap {
    headline: string;
    paragraphs: string[];
}

function createHeadline(boxScore: BoxScore, { ending }: GameState): string {
    const us = boxScore[boxScore.ourSide];
    const them = boxScore[getOppositeSide(boxScore.ourSide)];
    if (ending?.reason === 'forfeit') return `${boxScore.result === 'W' ? us.name : them.name} win by forfeit`;
    const score = `${Math.max(us.runs, them.runs)}–${Math.min(us.runs, them.runs)}`;
    if (boxScore.result === 'T') return `${us.name} and ${them.name} tie, ${score}`;
    if (boxScore.result === 'L') return `${us.name} fall to ${them.name}, ${score}`;
    if (ending?.reason === 'walkOff') return `${us.name} walk off ${them.name}, ${score}`;
    return `${us.name} ${us.runs - them.runs === 1 ? 'edge' : 'beat'} ${them.name}, ${score}`;
}

/** Describes the play after which our team led for the rest of the game, and any deficit that it overcame. */
function describeWin(plays: readonly PlayRecord[], { state, getName }: TextContext): string[] {
    const { name } = state.teams[state.ourSide];
    const leads = plays.map(({ scoreAfter }) => scoreAfter[state.ourSide] - scoreAfter[getOppositeSide(state.ourSide)]);
    const goAheadPlay = plays[leads.map((lead) => lead > 0).lastIndexOf(false) + 1];
    if (!goAheadPlay) return [];

    const { entry, batterId, inning, gameEndReason } = goAheadPlay;
    const isCredited = entry.kind === 'result' && isHit(entry.result) && !isPlaceholderId(batterId);
    const credit = isCredited ? ` on a ${RESULT_LABELS[entry.result].toLowerCase()} by ${getName(batterId)}` : '';
    const action = gameEndReason === 'walkOff' ? 'won it' : 'took the lead for good';
    const deficit = -Math.min(...leads);
    const comeback = deficit >= COMEBACK_RUN_COUNT ? ` came back from ${deficit} runs down and` : '';
    return [`${name}${comeback} ${action} in the ${formatOrdinal(inning)} inning${credit}`];
}

function describeOffense({ name, lineScore, hits, battingTotals }: TeamBoxScore): string[] {
    const runsByInning = lineScore.map((cell) => (typeof cell === 'number' ? cell : 0));
    const mostRuns = Math.max(...runsByInning);
    const totals = [
        hits > 0 ? formatCount(hits, 'hit') : '',
        battingTotals.bb > 0 ? formatCount(battingTotals.bb, 'walk') : '',
        battingTotals.sb > 0 ? formatCount(battingTotals.sb, 'stolen base') : '',
    ].filter(Boolean);
    const sentences = totals.length > 0 ? [`${name} finished with ${formatList(totals)}`] : [];
    if (mostRuns < BIG_INNING_RUN_COUNT) return sentences;
    return [`The big inning was the ${formatOrdinal(runsByInning.indexOf(mostRuns) + 1)}, with ${mostRuns} runs`, ...sentences];
}

function computeBatterScore({ h, doubles, triples, hr, rbi, r, bb, sb }: BattingRow): number {
    return 2 * h + doubles + 2 * triples + 3 * hr + rbi + (r + bb + sb) / 2;
}

function formatStatCount(count: number, noun: string): string {
    return count === 1 ? `${noun === 'RBI' ? 'an' : 'a'} ${noun}` : formatCount(count, noun);
}

function describeBatter(row: BattingRow, name: string): string {
    const statCounts = [
        [row.hr, 'home run'],
        [row.triples, 'triple'],
        [row.doubles, 'double'],
        [row.rbi, 'RBI'],
        [row.r, 'run'],
    ] as const;
    const phrases = statCounts.filter(([count]) => count > 0).map(([count, noun]) => formatStatCount(count, noun));
    return `${name} went ${formatBatterLine(row)}${phrases.length > 0 ? ` with ${formatList(phrases.slice(0, 3))}` : ''}`;
}

function describeBatters(team: TeamBoxScore, { getName }: TextContext): string[] {
    const rows = team.batting.filter(({ player }) => !isPlaceholderId(player.id));
    const featuredRows = rows
        .filter(({ h }) => h > 0)
        .sort((first, second) => computeBatterScore(second) - computeBatterScore(first))
        .slice(0, FEATURED_BATTER_COUNT);
    const otherNames = rows
        .filter((row) => row.h + row.bb + row.hbp > 0 && !featuredRows.includes(row))
        .map(({ player }) => getName(player.id));
    const sentences = featuredRows.map((row) => describeBatter(row, getName(row.player.id)));
    if (otherNames.length === 0) return sentences;
    return [...sentences, `${formatList(otherNames)}${sentences.length > 0 ? ' also' : ''} reached base`];
}

function describePitcher({ outs, so, r }: PitchingRow, name: string): string {
    const inningCount = formatInningsPitched(outs).replace('.0', '');
    const innings = `${inningCount}${r === 0 ? ' scoreless' : ''} ${outs === OUTS_PER_HALF ? 'inning' : 'innings'}`;
    return so > 0 ? `${name} struck out ${formatCount(so, 'batter')} in ${innings}` : `${name} pitched ${innings}`;
}

function describePitchers(team: TeamBoxScore, { getName }: TextContext): string[] {
    return team.pitching
        .filter(({ player, outs, so, r }) => !isPlaceholderId(player.id) && outs >= OUTS_PER_HALF && (so > 0 || r === 0))
        .sort((first, second) => second.so - first.so)
        .slice(0, FEATURED_PITCHER_COUNT)
        .map((row) => describePitcher(row, getName(row.player.id)));
}

/** Returns null unless the game is final. `currentPlayers` overrides the names that the log holds. */
export function generateRecap(
    { plays, state }: Pick<GameLog, 'plays' | 'state'>,
    currentPlayers?: readonly Participant[]
): Recap | null {
    if (state.status !== 'final' || !state.ending) return null;
    const boxScore = computeBoxScore(state);
    const headline = createHeadline(boxScore, state);
    if (!boxScore.hasPlays) return { headline, paragraphs: ['No plays were recorded for this game.'] };

    const context = createTextContext(state, currentPlayers);
    const team = boxScore[state.ourSide];
    const isWonOnField = boxScore.result === 'W' && state.ending.reason !== 'forfeit';
    const paragraphs = [
        [
            ...(isWonOnField ? describeWin(plays, context) : []),
            ...describeOffense(team),
            ENDING_SENTENCES[state.ending.reason] ?? '',
        ],
        describeBatters(team, context),
        describePitchers(team, context),
    ].map((sentences) => sentences.filter(Boolean).map(addPeriod).join(' '));
    return { headline, paragraphs: paragraphs.filter(Boolean) };
}
