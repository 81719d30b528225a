import { participantSchema, type Participant } from '@homestand/shared/schemas/playEvent';
import { isPlaceholderId } from '@homestand/shared/scoring/participants';
import type { Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { Sheet } from '../../common/Sheet';
import { FieldRow } from '../../forms/FieldFrame';
import { Form } from '../../forms/Form';
import { FormTextField } from '../../forms/FormTextField';
import { parseNumberText } from '../../forms/parseNumberText';
import { SubmitButton } from '../../forms/SubmitButton';
import type { SheetProps } from './useSheetHost';

export function EditPlayerSheet({
    side,
    player,
    recordEntry,
    closeSheet,
}: SheetProps & { side: Side; player: Participant }): ReactNode {
    const { id, firstName, lastInitial, jersey } = player;
    return (
        <Sheet title="Name or number" onClose={closeSheet}>
            <Form
                initialValues={{
                    firstName: isPlaceholderId(id) && !lastInitial ? '' : firstName,
                    lastInitial,
                    jersey: String(jersey ?? ''),
                }}
                schema={participantSchema}
                convertValues={(values) => ({
                    id,
                    firstName: values.firstName.trim() || firstName,
                    lastInitial: values.firstName.trim() && values.lastInitial.toUpperCase(),
                    jersey: parseNumberText(values.jersey),
                })}
                onSubmit={async (editedPlayer) => recordEntry({ kind: 'editPlayer', side, player: editedPlayer })}
            >
                <FormTextField name="jersey" label="Jersey number" inputMode="numeric" maxLength={2} isInSheet isLast />
                <FieldRow>
                    <FormTextField
                        name="firstName"
                        label="First name"
                        placeholder={firstName}
                        flex={2}
                        autoCapitalize="words"
                        autoCorrect={false}
                        maxLength={30}
                        isInSheet
                    />
                    <FormTextField
                        name="lastInitial"
                        label="Last initial"
                        flex={1}
                        autoCapitalize="characters"
                        maxLength={1}
                        isInSheet
                        isLast
                    />
                </FieldRow>
                <SubmitButton label="Save" />
            </Form>
        </Sheet>
    );
}
