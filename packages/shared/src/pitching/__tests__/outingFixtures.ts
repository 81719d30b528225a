import { createEmptyWorkload } from '../availability';
import { getPitchLimits, PITCH_PRESETS } from '../presets';

export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [12, 13, 14, 15, 16, 17].map((day) => `2027-04-${day}`);

export const PITCH_SMART = getPitchLimits(PITCH_PRESETS.pitchSmart, 10);
export const LITTLE_LEAGUE = getPitchLimits(PITCH_PRESETS.littleLeague, 10);
export const USSSA = getPitchLimits(PITCH_PRESETS.usssa, 10);

export function createWorkload(date, counts) {
    return { ...createEmptyWorkload(date), ...counts };
}
