import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useSaveEvent } from '../../state/schedule/useEventMutations';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useTeam } from '../../state/teams/TeamContext';
import { ChipGroup } from '../common/Chip';
import { navigateBack } from '../common/ScreenHeader';
import { FieldFrame } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { CompetitionField } from './CompetitionField';
import { convertEventValues, eventFormSchema, type EventFormValues } from './eventFormValues';
import { EventTimeFields } from './EventTimeFields';
import { EVENT_TYPE_OPTIONS } from './eventTypeOptions';
import { LocationField } from './LocationField';
import { SERIES_SCOPE_OPTIONS } from './seriesOptions';

const HOME_AWAY_OPTIONS = [
    { value: 'home', label: 'Home' },
    { value: 'away', label: 'Away' },
    { value: null, label: 'Not known yet' },
];
const ERROR_MESSAGES = {
    GAME_HAS_PLAYS: 'This game has been scored, so it has to stay a game or a scrimmage.',
    COMPETITION_SEASON_MISMATCH: 'That competition is part of another season. Pick another one.',
    TOO_MANY_EVENTS: 'This season’s schedule is full. Start a new season to add more.',
};

function TypeFields(): ReactNode {
    const { type } = useFormikContext<EventFormValues>().values;
    if (!isGameType(type)) {
        return (
            <FormTextField name="title" label="Title" placeholder={type === 'other' ? 'Team photos, pizza night…' : 'Optional'} />
        );
    }
    return (
        <>
            <FormTextField name="opponent" label="Opponent" autoCapitalize="words" autoComplete="off" autoCorrect={false} />
            <FormChoiceField name="homeAway" label="Home or away" options={HOME_AWAY_OPTIONS} isSingleRow />
        </>
    );
}

function GameDetailFields(): ReactNode {
    if (!isGameType(useFormikContext<EventFormValues>().values.type)) return null;
    return (
        <>
            <CompetitionField />
            <FormTextField name="title" label="Title" placeholder="Optional, like Semifinal" />
        </>
    );
}

function SeasonField(): ReactNode {
    const { values, setValues } = useFormikContext<EventFormValues>();
    const seasons = useSeasons().data ?? [];
    if (seasons.length < 2) return null;
    return (
        <FieldFrame label="Season">
            <ChipGroup
                label="Season"
                options={seasons.map(({ id, name }) => ({ value: id, label: name }))}
                value={values.seasonId}
                onChange={(seasonId) => seasonId !== values.seasonId && setValues({ ...values, seasonId, competitionId: null })}
            />
        </FieldFrame>
    );
}

export function EventForm({ initialValues, event }: { initialValues: EventFormValues; event?: Schemas['TeamEvent'] }): ReactNode {
    const team = useTeam();
    const saveEvent = useSaveEvent(event);
    return (
        <Form
            initialValues={initialValues}
            schema={eventFormSchema}
            convertValues={(values) => convertEventValues(values, team.timeZone, event)}
            errorMessages={ERROR_MESSAGES}
            onSubmit={async (input) => {
                const { id } = await saveEvent.mutateAsync(input);
                if (event) navigateBack();
                else router.replace(`/event/${id}`);
            }}
        >
            <FormScreen title={event ? 'Edit event' : 'New event'} subtitle={team.name} submitLabel="Save event">
                {event?.seriesId && <FormChoiceField name="scope" label="Change" options={SERIES_SCOPE_OPTIONS} />}
                <FormChoiceField name="type" label="Type" options={EVENT_TYPE_OPTIONS} isSingleRow />
                <TypeFields />
                <EventTimeFields event={event} />
                <LocationField />
                <GameDetailFields />
                <FormTextField name="notes" label="Notes" placeholder="Uniform, snacks, parking…" multiline />
                <SeasonField />
            </FormScreen>
        </Form>
    );
}
