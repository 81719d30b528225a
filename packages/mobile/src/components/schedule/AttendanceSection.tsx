import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useRsvps, useSendRsvpReminders } from '../../state/schedule/useRsvps';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { SkeletonRows } from '../common/LoadingState';
import { Pill } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ANSWER_GROUPS } from './answerGroups';
import { RsvpQuestion } from './RsvpQuestions';

type Rsvp = Schemas['Rsvp'];

function ReminderButton({ eventId }: { eventId: string }): ReactNode {
    const { mutate, isPending } = useSendRsvpReminders(eventId);
    const showToast = useToast();
    const onError = useErrorToast({ RECENTLY_REMINDED: 'A reminder just went out. Give them a few minutes.' });

    function reportReminders({ recipientCount }: Schemas['RsvpReminderResult']): void {
        if (recipientCount > 0) showToast(`Reminder sent to ${formatCount(recipientCount, 'person', 'people')}.`);
        else showToast('There’s no one to remind. Link parents to their players in Members.');
    }

    return (
        <Button
            variant="outline"
            icon="bell-ring-outline"
            label="Ask for missing replies"
            isLoading={isPending}
            onPress={() => mutate(undefined, { onSuccess: reportReminders, onError })}
        />
    );
}

function AttendanceGroups({ rsvps, onPressPlayer }: { rsvps: Rsvp[]; onPressPlayer: (rsvp: Rsvp) => void }): ReactNode {
    return ANSWER_GROUPS.map(({ answer, label, tone }) => {
        const players = rsvps.filter((rsvp) => rsvp.answer === answer && rsvp.playerId);
        const adults = rsvps.filter((rsvp) => rsvp.answer === answer && !rsvp.playerId);
        if (players.length + adults.length === 0) return null;
        return (
            <View key={label} role="group" aria-label={label} style={styles.group}>
                <View style={styles.wrapped}>
                    <Pill tone={tone} label={players.length > 0 ? `${label} · ${formatCount(players.length, 'player')}` : label} />
                </View>
                <View style={styles.wrapped}>
                    {players.map((rsvp) => (
                        <Chip key={rsvp.playerId} label={`${rsvp.jersey} ${rsvp.name}`} onPress={() => onPressPlayer(rsvp)} />
                    ))}
                </View>
                {adults.length > 0 && (
                    <Text variant="caption" isMuted>
                        Adults: {adults.map(({ name }) => name).join(', ')}
                    </Text>
                )}
            </View>
        );
    });
}

/** Staff see everyone's answer, and tap a player to answer for them. */
export function AttendanceSection({ eventId, canRemind }: { eventId: string; canRemind: boolean }): ReactNode {
    const rsvpsQuery = useRsvps(eventId);
    const [pickedRsvp, setPickedRsvp] = useState<Rsvp | null>(null);
    const closeSheet = (): void => setPickedRsvp(null);
    return (
        <>
            <SectionHeader title="Who’s coming" />
            <QueryBoundary query={rsvpsQuery} skeleton={<SkeletonRows rowCount={2} />}>
                {(rsvps) => (
                    <Card>
                        <AttendanceGroups rsvps={rsvps} onPressPlayer={setPickedRsvp} />
                        {rsvps.some(({ playerId }) => playerId) && (
                            <Text variant="caption" isMuted>
                                Tap a player to answer for them.
                            </Text>
                        )}
                        {canRemind && rsvps.some(({ answer }) => answer === null) && <ReminderButton eventId={eventId} />}
                    </Card>
                )}
            </QueryBoundary>
            {pickedRsvp && (
                <Sheet title={`Answer for ${pickedRsvp.name}`} onClose={closeSheet}>
                    <RsvpQuestion
                        eventId={eventId}
                        playerId={pickedRsvp.playerId}
                        question={`Is ${pickedRsvp.name} going?`}
                        answer={pickedRsvp.answer}
                        onSaved={closeSheet}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.xs },
    wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
