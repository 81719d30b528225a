import type { Schemas } from '@homestand/shared/api/types';
import { watchLinkInputSchema } from '@homestand/shared/schemas/watchLink';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useCreateWatchLink } from '../../state/watch/useWatchLinks';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { WatchScopeField } from './WatchScopeField';

const DEFAULT_LIFETIME_DAYS = 30;

interface WatchLinkValues {
    gameId: string | null;
    lastDay: string;
}

export function NewWatchLinkScreen(): ReactNode {
    const { name, timeZone } = useTeam();
    const createLink = useCreateWatchLink();
    const defaultLastDay = DateTime.now().setZone(timeZone).plus({ days: DEFAULT_LIFETIME_DAYS }).toFormat('yyyy-MM-dd');
    const initialValues: WatchLinkValues = { gameId: null, lastDay: defaultLastDay };

    function convertValues({ gameId, lastDay }: WatchLinkValues): Schemas['WatchLinkInput'] {
        return { gameId, expiresAt: gameId ? null : DateTime.fromISO(lastDay, { zone: timeZone }).endOf('day').toISO() };
    }

    if (!useIsStaff()) return <StaffOnlyScreen title="New watch link" />;
    return (
        <Form
            initialValues={initialValues}
            schema={watchLinkInputSchema}
            convertValues={convertValues}
            errorMessages={{
                INVALID_EXPIRY: 'Pick a day between today and a year from now.',
                TOO_MANY_LINKS: 'This team has too many links. Revoke some first.',
            }}
            errorFields={{ INVALID_EXPIRY: 'lastDay' }}
            onSubmit={(input) => createLink.mutateAsync(input).then(navigateBack)}
        >
            <FormScreen title="New watch link" subtitle={name} submitLabel="Create link">
                <WatchScopeField />
            </FormScreen>
        </Form>
    );
}
