import type { ResultEntry, RunnerEntry } from '../schemas/playEvent';
import { isFlyBall } from './playTypes';

/** Indexed by the base of the putout minus one. */
const BATTED_BALL_SEQUENCES = [
    ['6-3', '5-3', '4-3', '1-3', '2-3', '3-1'],
    ['6-4', '4-6', '5-4', '1-6'],
    ['6-5', '1-5'],
    ['1-2', '5-2', '6-2', '3-2'],
];
const RUNNER_PLAY_SEQUENCES = [['1-3', '2-3'], ['2-6', '2-4'], ['2-5'], ['2-1', '1-2']];
const DOUBLE_PLAY_SEQUENCES = ['6-4-3', '4-6-3', '5-4-3', '6-3', '1-2-3'];

function listSequenceTexts(entry: ResultEntry | RunnerEntry): string[] {
    const [firstOut, ...laterOuts] = entry.advances.filter(({ out }) => out);
    if (!firstOut || (entry.kind === 'result' && isFlyBall(entry.result))) return [];
    if (laterOuts.length > 0) return DOUBLE_PLAY_SEQUENCES;
    return (entry.kind === 'runner' ? RUNNER_PLAY_SEQUENCES : BATTED_BALL_SEQUENCES)[firstOut.to - 1] ?? [];
}

/** Returns the common throws for the outs of `entry` as position numbers, the most frequent first. */
export function getUsualFielderSequences(entry: ResultEntry | RunnerEntry): number[][] {
    return listSequenceTexts(entry).map((text) => text.split('-').map(Number));
}
