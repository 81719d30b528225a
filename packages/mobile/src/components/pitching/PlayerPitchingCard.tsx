import type { Schemas } from '@homestand/shared/api/types';
import { computeAvailability, needsRestAfter, type PitchAvailability } from '@homestand/shared/pitching/availability';
import { formatWeekday } from '@homestand/shared/pitching/calendarDates';
import { describeAvailability, formatPitchCount } from '@homestand/shared/pitching/describeAvailability';
import { PITCH_PRESET_NAMES } from '@homestand/shared/pitching/presets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../state/pitching/pitchingQueries';
import { useCanRecordOutings } from '../../state/pitching/useCanRecordOutings';
import { useLocalPitchingHistory } from '../../state/pitching/usePitchingDay';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { LeagueAgeRow } from './LeagueAgeRow';
import { OutingRow } from './OutingRow';
import { PitchAvailabilityPill } from './PitchAvailabilityPill';

const RECENT_OUTING_COUNT = 5;

function describeToday(availability: PitchAvailability): string {
    const { canPitch, dayTotal, nextEligibleDate } = availability;
    if (!canPitch || dayTotal.pitchCount === 0 || !needsRestAfter(availability)) return describeAvailability(availability);
    return `Threw ${formatPitchCount(dayTotal.pitchCount)}. After today, can pitch again ${formatWeekday(nextEligibleDate, 'long')}.`;
}

/** A player's availability and recent outings. Staff and linked parents record pitches for other teams here. */
export function PlayerPitchingCard({ player }: { player: Schemas['Player'] }): ReactNode {
    const canRecord = useCanRecordOutings(player.id);
    const today = useToday();
    const history = useLocalPitchingHistory();
    const pitcher = history?.players.find(({ playerId }) => playerId === player.id);
    if (!history || !pitcher || player.archived) return null;

    const outings = history.outings.filter(({ playerId }) => playerId === player.id);
    const availability = computeAvailability(pitcher.limits, outings, today);
    const recentOutings = outings
        .filter(({ pitchCount }) => pitchCount > 0)
        .sort((first, second) => second.date.localeCompare(first.date))
        .slice(0, RECENT_OUTING_COUNT);
    const rulesAction = { label: PITCH_PRESET_NAMES[history.rules.preset], onPress: () => router.push('/settings/pitch-limits') };
    return (
        <>
            <SectionHeader title="Pitch limits" action={rulesAction} />
            <RowCard>
                <ListRow
                    title="Today"
                    subtitle={describeToday(availability)}
                    status={<PitchAvailabilityPill availability={availability} showsUpcomingRest />}
                />
                {recentOutings.map((outing, index) => (
                    <OutingRow key={`${outing.sourceId}-${index}`} outing={outing} canEdit={canRecord} />
                ))}
                {pitcher.leagueAge !== null && (
                    <LeagueAgeRow playerId={player.id} leagueAge={pitcher.leagueAge} isLeagueAgeSet={pitcher.isLeagueAgeSet} />
                )}
                {canRecord && (
                    <ListRow
                        icon="plus"
                        title="Add pitches for another team"
                        onPress={() => router.push(`/player/${player.id}/pitches`)}
                    />
                )}
            </RowCard>
        </>
    );
}
