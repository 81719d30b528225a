import type { Schemas } from '@homestand/shared/api/types';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useErrorToast } from '../../hooks/useToast';
import { useOwnAttendees, useSaveRsvp, type OwnAttendee } from '../../state/schedule/useRsvps';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

/** Two lines beside the answers on a small phone. */
const MAXIMUM_INLINE_QUESTION_LENGTH = 20;
const ANSWER_OPTIONS = [
    { value: 'yes', label: 'Yes' },
    { value: 'maybe', label: 'Maybe' },
    { value: 'no', label: 'No' },
] as const;

interface RsvpQuestionProps {
    eventId: string;
    /** Null asks about the user. */
    playerId: string | null;
    question: string;
    answer: OwnAttendee['answer'];
    onSaved?: () => void;
}

export function RsvpQuestion({ eventId, playerId, question, answer, onSaved }: RsvpQuestionProps): ReactNode {
    const { mutate, isPending, variables } = useSaveRsvp(eventId);
    const onError = useErrorToast({ EVENT_CANCELLED: 'This event was just cancelled.' });
    const isStacked = useIsLargeText() || question.length > MAXIMUM_INLINE_QUESTION_LENGTH;
    const shownAnswer = isPending ? variables.answer : answer;
    return (
        <View style={styles.row}>
            <Text variant="label" style={isStacked ? styles.stackedQuestion : styles.question}>
                {question}
            </Text>
            <View role="radiogroup" aria-label={question} style={styles.answers}>
                {ANSWER_OPTIONS.map(({ value, label }) => (
                    <Chip
                        key={value}
                        label={label}
                        isSelected={value === shownAnswer}
                        onPress={() => mutate({ playerId, answer: value }, { onSuccess: onSaved, onError })}
                    />
                ))}
            </View>
        </View>
    );
}

/** One question for each of the user's children, or, unless `isChildrenOnly`, one for a user who has none. */
export function RsvpQuestions({ event, isChildrenOnly }: { event: Schemas['TeamEvent']; isChildrenOnly?: boolean }): ReactNode {
    const listOwnAttendees = useOwnAttendees(event.seasonId);
    const attendees = listOwnAttendees(event.id).filter(({ player }) => player || !isChildrenOnly);
    return attendees.map(({ player, answer }) => (
        <RsvpQuestion
            key={`${event.id}:${player?.id}`}
            eventId={event.id}
            playerId={player?.id ?? null}
            question={player ? `Is ${player.firstName} going?` : 'Are you going?'}
            answer={answer}
        />
    ));
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    question: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
    stackedQuestion: { width: '100%', marginTop: spacing.sm },
    answers: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
