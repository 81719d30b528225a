import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { OUTS_PER_INNING } from '@homestand/shared/pitching/availability';
import { HISTORY_DAY_COUNT } from '@homestand/shared/pitching/calendarDates';
import { outsideOutingInputSchema } from '@homestand/shared/schemas/pitching';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCreateOutsideOuting, usePitchingHistory, useToday } from '../../state/pitching/pitchingQueries';
import { useCanRecordOutings } from '../../state/pitching/useCanRecordOutings';
import { usePlayers } from '../../state/roster/usePlayers';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { parseNumberText } from '../forms/parseNumberText';
import { PlayerNotFound } from '../stats/PlayerNotFound';

const TITLE = 'Add pitches';
const FORBIDDEN_MESSAGE = 'Only a coach or this player’s parent can add pitches.';
const ERROR_MESSAGES = {
    DATE_OUT_OF_RANGE: `Pick today or a day in the last ${HISTORY_DAY_COUNT} days.`,
    TOO_MANY_OUTINGS: 'That day is full. Remove one of its entries first.',
    FORBIDDEN: FORBIDDEN_MESSAGE,
};

/** Converts scorebook innings, in which "2.1" is two innings and one out. Other text is NaN, which the schema refuses. */
function parseOuts(text: string): number {
    const [, innings, extraOuts = '0'] = /^(\d+)(?:[.,]([0-2]))?$/.exec(text.trim()) ?? [];
    return Number(innings) * OUTS_PER_INNING + Number(extraOuts);
}

function OutsideOutingForm({ player, hasInningLimits }: { player: Schemas['Player']; hasInningLimits: boolean }): ReactNode {
    const today = useToday();
    const createOuting = useCreateOutsideOuting(player.id);
    return (
        <Form
            initialValues={{ date: today, pitchCount: '', outs: '', teamName: '' }}
            schema={outsideOutingInputSchema}
            convertValues={(values) => ({
                ...values,
                pitchCount: parseNumberText(values.pitchCount),
                outs: hasInningLimits ? parseOuts(values.outs) : 0,
            })}
            errorMessages={ERROR_MESSAGES}
            errorFields={{ DATE_OUT_OF_RANGE: 'date', TOO_MANY_OUTINGS: 'date' }}
            onSubmit={(input) => createOuting.mutateAsync(input).then(navigateBack)}
        >
            <FormScreen title={TITLE} subtitle={formatPlayerName(player)} submitLabel="Save pitches">
                <Text isMuted>
                    Pitches for a travel, school or all-star team count toward {player.firstName}’s limit and rest here too.
                </Text>
                <FormDateTimeField name="date" mode="date" label="Day pitched" />
                <FormTextField name="pitchCount" label="Pitches" inputMode="numeric" maxLength={3} />
                {hasInningLimits && (
                    <FormTextField
                        name="outs"
                        label="Innings"
                        hint="2.1 is two innings and one out."
                        inputMode="decimal"
                        maxLength={4}
                    />
                )}
                <FormTextField name="teamName" label="Team" placeholder="Optional" autoCapitalize="words" maxLength={40} isLast />
            </FormScreen>
        </Form>
    );
}

/** The form waits for the pitch rules, which decide whether an outing needs innings. */
export function OutsideOutingScreen(): ReactNode {
    const { id: playerId } = useLocalSearchParams<{ id: string }>();
    const canRecord = useCanRecordOutings(playerId);
    const playersQuery = usePlayers();
    const historyQuery = usePitchingHistory();
    const player = playersQuery.data?.find(({ id }) => id === playerId);
    if (canRecord && player && historyQuery.data) {
        return <OutsideOutingForm player={player} hasInningLimits={historyQuery.data.rules.inningLimits !== null} />;
    }
    return (
        <Screen title={TITLE} hasBackButton>
            {canRecord ? (
                <QueryBoundary<unknown>
                    query={playersQuery.data ? historyQuery : playersQuery}
                    skeleton={<SkeletonForm fieldCount={3} />}
                >
                    {() => <PlayerNotFound />}
                </QueryBoundary>
            ) : (
                <EmptyState icon="lock-outline" title="Not your player" message={FORBIDDEN_MESSAGE}>
                    <Button variant="outline" label="Choose my players" onPress={() => router.push('/members/my-players')} />
                </EmptyState>
            )}
        </Screen>
    );
}
