import { getMaximumAge, type AgeGroup } from '../roster/ageGroups';
import type { GameRules } from '../schemas/gameRules';

/** Returns the usual rules for `ageGroup`. Local leagues differ, so a team can edit every value. */
export function getPresetRules(ageGroup: AgeGroup): GameRules {
    const age = getMaximumAge(ageGroup);
    const isCoachPitch = age <= 8;
    const innings = age <= 12 ? 6 : 7;
    return {
        innings,
        fielderCount: isCoachPitch ? 10 : 9,
        runCap: age <= 10 ? 5 : null,
        isRunCapLiftedInLastInning: !isCoachPitch,
        runRules: [
            { inning: innings - 3, lead: 15 },
            { inning: innings - 2, lead: 10 },
        ],
        timeLimitMinutes: null,
        allowsExtraInnings: !isCoachPitch,
        extraInningRunnerBase: null,
        allowsStealing: !isCoachPitch,
        allowsDroppedThirdStrike: !isCoachPitch,
        isCoachPitch,
        coachPitchCap: 6,
    };
}
