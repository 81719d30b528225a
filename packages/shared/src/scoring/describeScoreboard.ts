import { formatCount } from '../format/count';
import { formatBase, formatHalfInning } from './labels';
import { SIDES } from './playTypes';
import type { ScoreboardSummary } from './scoreboardSummary';

/** Returns the whole situation as one label for screen readers. */
export function describeScoreboard(summary: ScoreboardSummary): string {
    const { status, teamNames, runs, balls, strikes, outs, runners } = summary;
    const score = SIDES.map((side) => `${teamNames[side]} ${runs[side]}`).join(', ');
    if (status === 'final') return `${score}. Final.`;
    const bases = runners.map(({ base }) => base).sort();
    const occupancy = bases.length === 0 ? 'Bases empty' : `On base: ${bases.map(formatBase).join(', ')}`;
    const halfInning = `${status === 'suspended' ? 'Suspended. ' : ''}${formatHalfInning(summary)}`;
    return `${score}. ${halfInning}. Count ${balls}-${strikes}, ${formatCount(outs, 'out')}. ${occupancy}.`;
}
