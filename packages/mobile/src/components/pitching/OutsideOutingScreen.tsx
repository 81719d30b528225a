import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { OUTS_PER_INNING } from '@homestand/shared/pitching/availability';
import { HISTORY_DAY_COUNT } from '@homestand/shared/pitching/calendarDates';
import { outsideOutingInputSchema } from '@homestand/shared/schemas/pitching';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCreateOutsideOuting, usePitchingHistory, useToday } from '../../state/pitching/pitchingQueries';
import { usePlayers } from '../../state/roster/usePlayers';
import { navigateBack } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { parseNumberText } from '../forms/parseNumberText';

const ERROR_MESSAGES = {
    DATE_OUT_OF_RANGE: `Pick today or a day in the last ${HISTORY_DAY_COUNT}.`,
    TOO_MANY_OUTINGS: 'That day is full. Remove one of its entries first.',
    FORBIDDEN: 'Only a coach or this player’s parent can add pitches.',
};

/** Converts scorebook innings, in which "2.1" is two innings and one out. Other text is NaN, which the schema refuses. */
function parseOuts(text: string): number {
    const [, innings, extraOuts = '0'] = /^(\d+)(?:[.,]([0-2]))?$/.exec(text.trim()) ?? [];
    return Number(innings) * OUTS_PER_INNING + Number(extraOuts);
}

function describePurpose(player: Schemas['Player'] | undefined): string {
    return `Pitches for a travel, school or all-star team count toward ${player ? `${player.firstName}’s` : 'the'} limit and rest here too.`;
}

export function OutsideOutingScreen(): ReactNode {
    const { id: playerId } = useLocalSearchParams<{ id: string }>();
    const player = usePlayers().data?.find(({ id }) => id === playerId);
    const countsInnings = Boolean(usePitchingHistory().data?.rules.inningLimits);
    const today = useToday();
    const createOuting = useCreateOutsideOuting(playerId);
    return (
        <Form
            initialValues={{ date: today, pitchCount: '', outs: '', teamName: '' }}
            schema={outsideOutingInputSchema}
            convertValues={(values) => ({
                ...values,
                pitchCount: parseNumberText(values.pitchCount),
                outs: countsInnings ? parseOuts(values.outs) : 0,
            })}
            errorMessages={ERROR_MESSAGES}
            errorFields={{ DATE_OUT_OF_RANGE: 'date', TOO_MANY_OUTINGS: 'date' }}
            onSubmit={(input) => createOuting.mutateAsync(input).then(navigateBack)}
        >
            <FormScreen title="Add pitches" subtitle={player && formatPlayerName(player)} submitLabel="Save pitches">
                <Text isMuted>{describePurpose(player)}</Text>
                <FormDateTimeField name="date" mode="date" label="Day pitched" />
                <FormTextField name="pitchCount" label="Pitches" inputMode="numeric" maxLength={3} />
                {countsInnings && (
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
