import { competitionInputSchema } from '@homestand/shared/schemas/competition';
import { spacing } from '@homestand/shared/theme/tokens';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompetitions, useCreateCompetition } from '../../state/schedule/useCompetitions';
import { Chip, ChipGroup } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import type { EventFormValues } from './eventFormValues';

const KIND_OPTIONS = [
    { value: 'league', label: 'League' },
    { value: 'tournament', label: 'Tournament' },
    { value: 'friendly', label: 'Friendlies' },
];

export function CompetitionField(): ReactNode {
    const { values, setFieldValue } = useFormikContext<EventFormValues>();
    const competitions = useCompetitions(values.seasonId).data ?? [];
    const createCompetition = useCreateCompetition();
    const [isCreating, setIsCreating] = useState(false);
    return (
        <FieldFrame label="Competition">
            <View style={styles.chips}>
                <View style={styles.group}>
                    <ChipGroup
                        label="Competition"
                        options={[
                            { value: null, label: 'None' },
                            ...competitions.map(({ id, name }) => ({ value: id, label: name })),
                        ]}
                        value={values.competitionId}
                        onChange={(competitionId) => setFieldValue('competitionId', competitionId)}
                    />
                </View>
                <Chip label="New" aria-label="New competition" icon="plus" onPress={() => setIsCreating(true)} />
            </View>
            {isCreating && (
                <Sheet title="New competition" onClose={() => setIsCreating(false)}>
                    <Form
                        initialValues={{ name: '', kind: 'league', seasonId: values.seasonId }}
                        schema={competitionInputSchema}
                        errorMessages={{ TOO_MANY_COMPETITIONS: 'This season can’t hold more competitions.' }}
                        onSubmit={async (input) => {
                            const { id } = await createCompetition.mutateAsync(input);
                            await setFieldValue('competitionId', id);
                            setIsCreating(false);
                        }}
                    >
                        <FormTextField name="name" label="Name" placeholder="Spring Classic" autoCapitalize="words" isInSheet />
                        <FormChoiceField
                            name="kind"
                            label="Kind"
                            options={KIND_OPTIONS}
                            hint="Your record is kept for each competition."
                        />
                        <SubmitButton label="Add competition" />
                    </Form>
                </Sheet>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    group: { maxWidth: '100%' },
});
