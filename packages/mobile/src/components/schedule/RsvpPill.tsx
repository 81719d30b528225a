import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { Pill } from '../common/Pill';

type Answer = Schemas['RsvpAnswer'];

const ANSWER_PILLS = {
    yes: { label: 'Going', tone: 'success' },
    maybe: { label: 'Maybe', tone: 'neutral' },
    no: { label: 'Not going', tone: 'neutral' },
} as const;

/** Sums up the answers for one person, or for several children of one parent. */
export function RsvpPill({ answers }: { answers: (Answer | null)[] }): ReactNode {
    const [firstAnswer] = answers;
    if (answers.includes(null)) return <Pill label="Reply" tone="warning" />;
    if (!firstAnswer) return null;
    if (answers.every((answer) => answer === firstAnswer)) return <Pill {...ANSWER_PILLS[firstAnswer]} />;
    const goingCount = answers.filter((answer) => answer === 'yes').length;
    return goingCount > 0 ? (
        <Pill label={`${goingCount} of ${answers.length} going`} tone="success" />
    ) : (
        <Pill {...ANSWER_PILLS.maybe} />
    );
}
