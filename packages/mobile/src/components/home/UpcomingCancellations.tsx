import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { RowCard } from '../common/Card';
import { EventRow } from '../schedule/EventRow';
import { EventStatusPill } from '../schedule/EventStatusPill';

const LOOKAHEAD_MS = 48 * 3_600_000;
const MAXIMUM_ROW_COUNT = 3;

/** The cancelled events of the next two days, which the next event's card skips. */
export function UpcomingCancellations({ events }: { events: Schemas['TeamEvent'][] }): ReactNode {
    const nowMs = useNow();
    const cancelledEvents = events.filter(
        ({ status, start, end }) => status === 'cancelled' && Date.parse(end) > nowMs && Date.parse(start) < nowMs + LOOKAHEAD_MS
    );
    if (cancelledEvents.length === 0) return null;
    return (
        <RowCard>
            {cancelledEvents.slice(0, MAXIMUM_ROW_COUNT).map((event) => (
                <EventRow key={event.id} event={event} status={<EventStatusPill event={event} />} />
            ))}
        </RowCard>
    );
}
