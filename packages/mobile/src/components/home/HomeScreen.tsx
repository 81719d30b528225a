import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { isUpcomingEvent } from '@homestand/shared/schedule/agenda';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useGameSchedule } from '../../state/game/useGameSchedule';
import { useMembers } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { useEvents } from '../../state/schedule/useEvents';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { GameRow } from '../games/GameRow';
import { LiveBanner } from '../games/LiveBanner';
import { LatestMedia } from '../media/LatestMedia';
import { PlayerLinkNotice } from '../members/PlayerLinkNotice';
import { InboxButton } from '../notifications/InboxButton';
import { NextEventCard } from '../schedule/NextEventCard';
import { UnsentPlaysNotice } from '../sync/UnsentPlaysNotice';
import { FirstSteps } from './FirstSteps';
import { RecordBadge } from './RecordBadge';
import { UpcomingCancellations } from './UpcomingCancellations';

function StaffFirstSteps({ hasGames }: { hasGames: boolean }): ReactNode {
    const players = usePlayers().data;
    const members = useMembers().data;
    if (!players || !members) return null;
    return (
        <FirstSteps
            playerCount={players.filter(({ archived }) => !archived).length}
            hasGames={hasGames}
            hasMembers={members.length > 1}
        />
    );
}

function EmptySchedule({ hasLiveGame }: { hasLiveGame: boolean }): ReactNode {
    const isStaff = useIsStaff();
    return (
        <RowCard>
            <ListRow
                icon="calendar-blank-outline"
                title={hasLiveGame ? 'Nothing else scheduled' : 'Nothing scheduled'}
                subtitle={isStaff ? 'Add a game or a practice' : 'We’ll tell you when that changes'}
                onPress={isStaff ? () => router.push('/event/new') : undefined}
            />
        </RowCard>
    );
}

function HomeContent({ events }: { events: Schemas['TeamEvent'][] }): ReactNode {
    const isStaff = useIsStaff();
    const nowMs = useNow();
    const { live = [], past = [] } = useGameSchedule().data ?? {};
    const startedIds = new Set([...live, ...past].map(({ id }) => id));
    const nextEvent = events.find((event) => isUpcomingEvent(event, nowMs) && !startedIds.has(event.id));
    const lastGame = past.find(({ game }) => game);
    return (
        <ScrollContent>
            <UnsentPlaysNotice />
            {live.map((liveGame) => (
                <LiveBanner key={liveGame.id} {...liveGame} />
            ))}
            {isStaff && !lastGame && live.length === 0 && (
                <StaffFirstSteps hasGames={events.some(({ type }) => isGameType(type))} />
            )}
            <PlayerLinkNotice />
            <SectionHeader title="Next up" />
            <UpcomingCancellations events={events} nextEvent={nextEvent} />
            {nextEvent ? <NextEventCard event={nextEvent} /> : <EmptySchedule hasLiveGame={live.length > 0} />}
            <LatestMedia />
            {lastGame && (
                <>
                    <SectionHeader title="Last game" />
                    <RowCard>
                        <GameRow {...lastGame} />
                    </RowCard>
                </>
            )}
        </ScrollContent>
    );
}

export function HomeScreen(): ReactNode {
    const team = useTeam();
    const skeleton = (
        <>
            <Skeleton width="25%" height={12} />
            <Skeleton height={140} />
            <Skeleton width="25%" height={12} />
            <Skeleton height={104} />
            <SkeletonRows rowCount={1} />
        </>
    );
    return (
        <Screen
            title={team.name}
            subtitle={`${team.ageGroup} · ${team.seasonName}`}
            titleAction={{ label: `${team.name}, switch team`, onPress: () => router.push('/teams') }}
            headerRight={
                <>
                    <RecordBadge />
                    <InboxButton />
                </>
            }
        >
            <QueryBoundary query={useEvents()} skeleton={skeleton}>
                {(events) => <HomeContent events={events} />}
            </QueryBoundary>
        </Screen>
    );
}
