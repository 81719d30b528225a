import { formatTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import type { ScheduledGame } from '../../state/game/useGameSchedule';
import { useTeam } from '../../state/teams/TeamContext';
import { DateBadge } from '../common/DateBadge';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { EventStatusPill } from '../schedule/EventStatusPill';

export function GameRow({ event, game }: ScheduledGame): ReactNode {
    const { timeZone } = useTeam();
    const hasEnded = Date.parse(event.end) < useNow();
    const category = event.type === 'scrimmage' ? 'Scrimmage' : event.competitionName;
    const unscoredStatus = hasEnded ? <Pill label="No score" /> : undefined;
    return (
        <ListRow
            leading={<DateBadge instant={event.start} timeZone={timeZone} caption="month" />}
            title={formatEventTitle(event)}
            subtitle={[formatTime(event.start, timeZone), category].filter(Boolean).join(' · ')}
            status={game ? <EventStatusPill event={event} game={game} /> : unscoredStatus}
            onPress={() => router.push(`/game/${event.id}`)}
        />
    );
}
