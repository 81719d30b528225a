import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { watchLinkInputSchema } from '@homestand/shared/schemas/watchLink';
import { useFormikContext } from 'formik';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useGameSchedule } from '../../state/game/useGameSchedule';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useCreateWatchLink } from '../../state/watch/useWatchLinks';
import { Notice } from '../common/Notice';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormScreen } from '../forms/FormScreen';

const DEFAULT_LIFETIME_DAYS = 30;
const LISTED_GAME_COUNT = 6;

interface WatchLinkValues {
    gameId: string | null;
    lastDay: string;
}

function WatchLinkFields(): ReactNode {
    const { timeZone } = useTeam();
    const { values } = useFormikContext<WatchLinkValues>();
    const { live = [], upcoming = [] } = useGameSchedule().data ?? {};
    const gameOptions = [...live, ...upcoming]
        .slice(0, LISTED_GAME_COUNT)
        .map(({ event }) => ({ value: event.id, label: `${formatEventTitle(event)} · ${formatDate(event.start, timeZone)}` }));
    return (
        <>
            <FormChoiceField<string | null>
                name="gameId"
                label="What can they watch?"
                options={[{ value: null, label: 'Every game' }, ...gameOptions]}
            />
            {values.gameId ? (
                <Notice
                    tone="neutral"
                    message="This link works until 24 hours after the game ends, even if the game is moved or runs long."
                />
            ) : (
                <FormDateTimeField
                    name="lastDay"
                    mode="date"
                    label="Last day"
                    hint="Until then, the link shows the live game or the next one."
                />
            )}
        </>
    );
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
                <WatchLinkFields />
            </FormScreen>
        </Form>
    );
}
