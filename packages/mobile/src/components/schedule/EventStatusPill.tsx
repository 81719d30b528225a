import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { Pill } from '../common/Pill';

const RESULT_TONES = { W: 'success', L: 'danger', T: 'neutral' } as const;

/** The cancellation, live score or result. Renders nothing for an event that has none of them. */
export function EventStatusPill({ event, game }: { event: Schemas['TeamEvent']; game?: Schemas['Game'] }): ReactNode {
    if (event.status === 'cancelled') return <Pill label="Cancelled" tone="danger" />;
    if (!game) return null;
    const score = `${game.ourScore}–${game.theirScore}`;
    if (game.result) return <Pill label={`${game.result} ${score}`} tone={RESULT_TONES[game.result]} />;
    return game.summary.status === 'suspended' ? (
        <Pill label={`Suspended ${score}`} tone="warning" />
    ) : (
        <Pill label={`LIVE ${score}`} tone="live" />
    );
}
