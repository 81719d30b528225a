import { formatCount } from '@homestand/shared/format/count';
import type { GameRules } from '@homestand/shared/schemas/gameRules';

/** Returns "10 after 4 innings". */
export function describeRunRule({ inning, lead }: GameRules['runRules'][number]): string {
    return `${lead} after ${formatCount(inning, 'inning')}`;
}

/** Returns "6 innings · 5 runs an inning · 90 minutes". */
export function describeRules({ innings, runCap, timeLimitMinutes, isCoachPitch, allowsStealing }: GameRules): string {
    return [
        formatCount(innings, 'inning'),
        runCap !== null && `${formatCount(runCap, 'run')} an inning`,
        timeLimitMinutes !== null && `${timeLimitMinutes} minutes`,
        isCoachPitch && 'Coach pitch',
        !allowsStealing && 'No stealing',
    ]
        .filter(Boolean)
        .join(' · ');
}
