import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { RowCard } from '../common/Card';
import { EventRow } from '../schedule/EventRow';
import { EventStatusPill } from '../schedule/EventStatusPill';

const LOOKAHEAD_MS = 48 * 3_600_000;
const MAXIMUM_ROW_COUNT = 3;

interface UpcomingCancellationsProps {
    events: Schemas['TeamEvent'][];
    nextEvent: Schemas['TeamEvent'] | undefined;
}

/** The cancelled events of the next two days that start no later than `nextEvent`, so that Home does not skip them silently. */
export function UpcomingCancellations({ events, nextEvent }: UpcomingCancellationsProps): ReactNode {
    const nowMs = useNow();
    const latestStartMs = Math.min(nowMs + LOOKAHEAD_MS, nextEvent ? Date.parse(nextEvent.start) : Infinity);
    const cancelledEvents = events.filter(
        ({ status, start, end }) => status === 'cancelled' && Date.parse(end) > nowMs && Date.parse(start) <= latestStartMs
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
