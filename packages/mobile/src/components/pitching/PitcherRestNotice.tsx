import { formatDate } from '@homestand/shared/format/dateTime';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { formatPitchCount } from '@homestand/shared/pitching/describeAvailability';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { findPlayer } from '@homestand/shared/scoring/gameQueries';
import type { ReactNode } from 'react';
import { usePitchAvailability } from '../../state/pitching/usePitchAvailability';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

/** Says when each of our pitchers in a game is eligible again. */
export function PitcherRestNotice({ eventId, log }: { eventId: string; log: GameLog }): ReactNode {
    const availabilities = usePitchAvailability(eventId, log);
    const rows = log.state.teams[log.state.ourSide].pitcherIds.flatMap((pitcherId) => {
        const pitcher = findPlayer(log.state, pitcherId);
        const availability = availabilities.get(pitcherId);
        if (!pitcher || !availability) return [];
        const { dayTotal, nextEligibleDate } = availability;
        const subtitle = `${formatPitchCount(dayTotal.pitchCount)} that day · Can pitch again ${formatDate(nextEligibleDate, 'UTC')}`;
        return <ListRow key={pitcherId} title={formatPlayerName(pitcher)} subtitle={subtitle} />;
    });
    if (rows.length === 0) return null;
    return (
        <>
            <SectionHeader title="Pitcher rest" />
            <RowCard>{rows}</RowCard>
        </>
    );
}
