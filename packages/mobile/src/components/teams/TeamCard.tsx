import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { ROLE_NAMES } from '@homestand/shared/roster/roles';
import { isUpcomingEvent } from '@homestand/shared/schedule/agenda';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../state/schedule/useEvents';
import { useTeam } from '../../state/teams/TeamContext';
import { useOpenTeam } from '../../state/teams/useTeams';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The team of the surrounding `TeamContext` with its next event, so that a parent sees all their teams' plans at once. */
export function TeamCard({ isCurrent }: { isCurrent: boolean }): ReactNode {
    const team = useTeam();
    const openTeam = useOpenTeam();
    const nowMs = useNow();
    const nextEvent = useEvents().data?.find((event) => isUpcomingEvent(event, nowMs));
    return (
        <RowCard>
            <ListRow
                leading={<JerseyBadge jersey={team.ageGroup} />}
                title={team.name}
                subtitle={`${team.seasonName} · ${ROLE_NAMES[team.role]}`}
                status={isCurrent ? <Pill tone="success" icon="check" label="Current" /> : undefined}
                onPress={() => openTeam(team)}
            />
            {nextEvent && (
                <Touchable style={styles.event} onPress={() => openTeam(team, `/event/${nextEvent.id}`)}>
                    <Icon name="calendar-clock" size={18} />
                    <Text variant="caption" style={styles.eventText}>
                        {formatEventTitle(nextEvent)} · {formatDateTime(nextEvent.start, team.timeZone)}
                    </Text>
                </Touchable>
            )}
        </RowCard>
    );
}

const styles = StyleSheet.create({
    event: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
    eventText: { flex: 1 },
});
