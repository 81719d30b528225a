import { POSITION_NAMES, ROSTER_POSITIONS } from '@homestand/shared/roster/positions';

export const POSITION_OPTIONS = ROSTER_POSITIONS.map((value) => ({
    value,
    label: value,
    accessibilityLabel: POSITION_NAMES[value],
}));
