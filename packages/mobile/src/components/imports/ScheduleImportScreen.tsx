import type { Schemas } from '@homestand/shared/api/types';
import { formatInstant, formatTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { importedEventSchema } from '@homestand/shared/schemas/import';
import type { ReactNode } from 'react';
import { convertDraftValues, createEventValues, findEventError, type EventValues } from '../../state/imports/scheduleDrafts';
import { useImportDrafts } from '../../state/imports/useImportDrafts';
import { useImportSchedule, useSchedulePreview } from '../../state/imports/useImports';
import { useTeam } from '../../state/teams/TeamContext';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Text } from '../common/Text';
import type { DraftSummary } from './DraftRow';
import { EventDraftForm } from './EventDraftForm';
import { ImportFlow, type ImportFlowText, type ReviewControls } from './ImportFlow';
import { ImportReview } from './ImportReview';

const TEXT: ImportFlowText = {
    title: 'Import schedule',
    heading: 'Bring your schedule over',
    introduction: 'Use a file from your league, TeamSnap, SportsEngine or a calendar app.',
    tips: [
        { icon: 'table', title: 'Excel, CSV or calendar (.ics)', subtitle: 'Dates are read month first, like 4/17/2027.' },
        { icon: 'filter-outline', title: 'A whole league is fine', subtitle: 'Only your team’s games are added.' },
    ],
    missingHeaderMessage: 'No column of dates was found. Use an .ics file, or a CSV or .xlsx file with a heading like “Date”.',
};
const DATE_OPTIONS = { weekday: 'short', month: 'long', day: 'numeric', year: 'numeric' } as const;

/** The date is spelled out, so that the coach can see how a numeric one was read. */
function summarizeEvent(values: EventValues, timeZone: string): DraftSummary {
    const { start, end, date, locationName, type } = values;
    const times = start && end && `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
    const firstLine = values.hasDate && formatInstant(date, 'UTC', DATE_OPTIONS);
    const secondLine = [times, type === 'scrimmage' && 'Scrimmage'].filter(Boolean).join(' · ');
    return { title: formatEventTitle(values), subtitle: [firstLine, secondLine, locationName].filter(Boolean).join('\n') };
}

function ScheduleReview({ preview, controls }: { preview: Schemas['ScheduleImportPreview']; controls: ReviewControls }): ReactNode {
    const { name, timeZone } = useTeam();
    const state = useImportDrafts(preview.rows, (row) => createEventValues(row, timeZone));
    const importSchedule = useImportSchedule();
    const errorEntries = state.includedDrafts.flatMap(({ id, values }) => {
        const error = findEventError(values);
        return error ? [[id, error] as const] : [];
    });
    return (
        <ImportReview
            controls={controls}
            noun="event"
            destination="/schedule"
            state={state}
            skipped={preview.skipped}
            errors={new Map(errorEntries)}
            summarizeValues={(values) => summarizeEvent(values, timeZone)}
            renderForm={(formProps) => <EventDraftForm {...formProps} />}
            importValues={(rows) =>
                importSchedule.mutateAsync(rows.map((values) => importedEventSchema.parse(convertDraftValues(values))))
            }
        >
            {preview.teamNames.length > 0 && (
                <Card>
                    <Text variant="heading" role="heading">
                        Which team is yours?
                    </Text>
                    <Text isMuted>No team in this file is called {name}.</Text>
                    <ChipGroup
                        label="Your team"
                        options={preview.teamNames.map((value) => ({ value, label: value }))}
                        value=""
                        onChange={controls.selectTeamName}
                    />
                </Card>
            )}
        </ImportReview>
    );
}

export function ScheduleImportScreen(): ReactNode {
    return (
        <ImportFlow
            text={TEXT}
            preview={useSchedulePreview()}
            renderReview={(preview, controls) => <ScheduleReview preview={preview} controls={controls} />}
        />
    );
}
