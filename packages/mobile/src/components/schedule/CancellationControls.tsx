import type { Schemas } from '@homestand/shared/api/types';
import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { cancellationSchema } from '@homestand/shared/schemas/event';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useDeleteEvent, useSetCancellation } from '../../state/schedule/useEventMutations';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { navigateBack } from '../common/ScreenHeader';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { SERIES_SCOPE_OPTIONS } from './seriesOptions';

const ACTIONS = {
    cancel: {
        verb: 'Cancel',
        consequence: 'You can restore it later.',
        submitLabel: 'Yes, cancel it',
    },
    restore: {
        verb: 'Restore',
        consequence: 'It goes back on the schedule.',
        submitLabel: 'Yes, restore it',
    },
    delete: {
        verb: 'Delete',
        consequence: 'Its replies and lineup are deleted too. This can’t be undone.',
        submitLabel: 'Yes, delete it',
    },
};
type Action = keyof typeof ACTIONS;

interface CancellationProps {
    event: Schemas['TeamEvent'];
    hasPlays: boolean;
}

function ActionSheet({ event, hasPlays, action, onClose }: CancellationProps & { action: Action; onClose: () => void }): ReactNode {
    const { timeZone } = useTeam();
    const setCancellation = useSetCancellation(event.id);
    const deleteEvent = useDeleteEvent(event.id);
    const isTeamNotified = Date.parse(event.end) > useNow() && action !== 'delete';
    const { verb, consequence, submitLabel } = ACTIONS[action];
    return (
        <Sheet title={`${verb} “${formatEventTitle(event)}”?`} onClose={onClose}>
            <Form
                initialValues={{ isCancelled: action === 'cancel', reason: '', scope: 'single' }}
                schema={cancellationSchema}
                errorMessages={{ GAME_HAS_PLAYS: 'A game that has been scored can’t be deleted.' }}
                onSubmit={async (input) => {
                    if (action === 'delete') await deleteEvent.mutateAsync(input.scope).then(navigateBack);
                    else await setCancellation.mutateAsync(input);
                    onClose();
                }}
            >
                <Text variant="caption" isMuted>
                    {formatDateTime(event.start, timeZone)}. {isTeamNotified && 'The team will be told. '}
                    {consequence}
                    {hasPlays && action === 'cancel' && ' Its plays are kept, but won’t count in the record or stats.'}
                </Text>
                {action === 'cancel' && <FormTextField name="reason" label="Reason" placeholder="Optional, like Rain" isInSheet />}
                {event.seriesId && <FormChoiceField name="scope" label="Dates" options={SERIES_SCOPE_OPTIONS} />}
                <SubmitButton label={submitLabel} variant={action === 'restore' ? 'accent' : 'danger'} />
            </Form>
        </Sheet>
    );
}

export function CancellationControls({ event, hasPlays }: CancellationProps): ReactNode {
    const [action, setAction] = useState<Action | null>(null);
    const isCancelled = event.status === 'cancelled';
    return (
        <>
            {!isCancelled && (
                <Button variant="danger" icon="calendar-remove" label="Cancel event" onPress={() => setAction('cancel')} />
            )}
            {isCancelled && <Button icon="calendar-check" label="Restore event" onPress={() => setAction('restore')} />}
            {isCancelled && !hasPlays && (
                <Button variant="danger" icon="trash-can-outline" label="Delete event" onPress={() => setAction('delete')} />
            )}
            {action && <ActionSheet event={event} hasPlays={hasPlays} action={action} onClose={() => setAction(null)} />}
        </>
    );
}
