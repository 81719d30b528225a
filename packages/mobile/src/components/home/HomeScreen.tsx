import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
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
import { LinkPlayerNotice } from '../members/LinkPlayerNotice';
import { InboxButton } from '../notifications/InboxButton';
import { NextEventCard } from '../schedule/NextEventCard';
import { UnsentPlaysNotice } from '../sync/UnsentPlaysNotice';
import { FirstSteps } from './FirstSteps';
import { RecordBadge } from './RecordBadge';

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

function EmptySchedule(): ReactNode {
    const isStaff = useIsStaff();
    return (
        <RowCard>
            <ListRow
                icon="calendar-blank-outline"
                title="Nothing scheduled"
                subtitle={isStaff ? 'Add a game or a practice' : 'You’ll hear when a coach adds something'}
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
    const nextEvent = events.find(
        ({ id, status, end }) => status === 'scheduled' && Date.parse(end) > nowMs && !startedIds.has(id)
    );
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
            <LinkPlayerNotice />
            <SectionHeader title="Next up" />
            {nextEvent ? <NextEventCard event={nextEvent} /> : <EmptySchedule />}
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
            <Skeleton height={130} />
            <SkeletonRows rowCount={3} />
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
