import { finalScoreSchema } from '@homestand/shared/schemas/playEvent';
import { SIDES, type Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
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
            <Text isMuted>This saves the result and adds no player stats.</Text>
            <Form
                initialValues={{ away: '', home: '' }}
                schema={finalScoreSchema}
                convertValues={({ away, home }) => ({ away: parseNumberText(away), home: parseNumberText(home) })}
                onSubmit={async (runs) => onSave(runs)}
            >
                {SIDES.map((side) => (
                    <FormTextField
                        key={side}
                        name={side}
                        label={`${teamNames[side]} runs`}
                        inputMode="numeric"
                        maxLength={2}
                        isInSheet
                    />
                ))}
                <SubmitButton label="Save final score" />
            </Form>
        </Sheet>
    );
}
