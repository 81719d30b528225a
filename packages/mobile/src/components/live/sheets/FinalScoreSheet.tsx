import { finalScoreSchema } from '@homestand/shared/schemas/playEvent';
import { SIDES, type Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { FieldRow } from '../../forms/FieldFrame';
import { Form } from '../../forms/Form';
import { FormTextField } from '../../forms/FormTextField';
import { parseNumberText } from '../../forms/parseNumberText';
import { SubmitButton } from '../../forms/SubmitButton';

interface FinalScoreSheetProps {
    teamNames: Record<Side, string>;
    onSave: (runs: Record<Side, number>) => void;
    onClose: () => void;
}

export function FinalScoreSheet({ teamNames, onSave, onClose }: FinalScoreSheetProps): ReactNode {
    return (
        <Sheet title="Final score" onClose={onClose}>
            <Text isMuted>It counts in the team’s record and adds no player stats.</Text>
            <Form
                initialValues={{ away: '', home: '' }}
                schema={finalScoreSchema}
                convertValues={({ away, home }) => ({ away: parseNumberText(away), home: parseNumberText(home) })}
                onSubmit={async (runs) => onSave(runs)}
            >
                <FieldRow>
                    {SIDES.map((side) => (
                        <FormTextField
                            key={side}
                            name={side}
                            label={`${teamNames[side]} runs`}
                            flex={1}
                            inputMode="numeric"
                            maxLength={2}
                            isInSheet
                        />
                    ))}
                </FieldRow>
                <SubmitButton label="Save final score" />
            </Form>
        </Sheet>
    );
}
