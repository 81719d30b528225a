export const AGE_GROUPS = ['6U', '7U', '8U', '9U', '10U', '11U', '12U', '13U', '14U', '15U', '16U', '18U'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export function getMaximumAge(ageGroup: AgeGroup): number {
    return Number.parseInt(ageGroup, 10);
}
