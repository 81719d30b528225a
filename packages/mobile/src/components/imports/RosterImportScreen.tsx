import type { Schemas } from '@homestand/shared/api/types';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { playerInputSchema } from '@homestand/shared/schemas/player';
import type { ReactNode } from 'react';
import {
    convertPlayerValues,
    createPlayerValues,
    findRosterErrors,
    listFreeJerseys,
    type PlayerValues,
} from '../../state/imports/rosterDrafts';
import { useImportDrafts } from '../../state/imports/useImportDrafts';
import { useImportRoster, useRosterPreview } from '../../state/imports/useImports';
import { usePlayers } from '../../state/roster/usePlayers';
import { Notice } from '../common/Notice';
import type { DraftSummary } from './DraftRow';
import { ImportFlow, type ImportFlowText, type ReviewControls } from './ImportFlow';
import { ImportReview } from './ImportReview';
import { PlayerDraftForm } from './PlayerDraftForm';

const TEXT: ImportFlowText = {
    title: 'Import roster',
    heading: 'Bring your players over',
    introduction: 'Use a file from TeamSnap, GameChanger, Sports Connect or your own spreadsheet.',
    tips: [
        { icon: 'table', title: 'Excel, CSV or text', subtitle: 'A row of headings, then one row for each player.' },
        {
            icon: 'shield-account-outline',
            title: 'Last names stay out',
            subtitle: 'Only the last initial and birth year are kept.',
        },
    ],
    missingHeaderMessage: 'No column of names was found. Use a CSV or .xlsx file with a heading like “Name” or “First name”.',
};

function summarizePlayer(values: PlayerValues): DraftSummary {
    const { jersey, primaryPos, secondaryPos, bats, throws, birthYear, rowNumber } = values;
    const details = [
        primaryPos,
        secondaryPos,
        bats && `Bats ${bats}`,
        throws && `Throws ${throws}`,
        birthYear && `Born ${birthYear}`,
    ];
    return {
        title: `${jersey && `#${jersey} `}${formatPlayerName(values)}`,
        subtitle: details.filter(Boolean).join(' · ') || `Row ${rowNumber}`,
    };
}

function RosterReview({ preview, controls }: { preview: Schemas['RosterImportPreview']; controls: ReviewControls }): ReactNode {
    const state = useImportDrafts(preview.rows, createPlayerValues);
    const importRoster = useImportRoster();
    const activePlayers = (usePlayers().data ?? []).filter(({ archived }) => !archived);
    const hasMissingValues = state.includedDrafts.some(({ values }) => values.jersey === '' || !values.primaryPos);

    function fillMissingValues(): void {
        const freeJerseys = listFreeJerseys(state.includedDrafts, activePlayers);
        state.updateDrafts(({ isIncluded, values }) => {
            if (!isIncluded) return false;
            return {
                values: {
                    ...values,
                    jersey: values.jersey || String(freeJerseys.shift() ?? ''),
                    primaryPos: values.primaryPos ?? 'DH',
                },
            };
        });
    }

    return (
        <ImportReview
            controls={controls}
            noun="player"
            destination="/roster"
            state={state}
            skipped={preview.skipped}
            errors={findRosterErrors(state.includedDrafts, activePlayers)}
            summarizeValues={summarizePlayer}
            renderForm={(formProps) => <PlayerDraftForm {...formProps} />}
            importValues={(rows) =>
                importRoster.mutateAsync(rows.map((values) => playerInputSchema.parse(convertPlayerValues(values))))
            }
        >
            {hasMissingValues && (
                <Notice
                    tone="neutral"
                    message="No numbers or positions yet? Start with unused numbers and DH, and change them later."
                    action={{ label: 'Fill in', onPress: fillMissingValues }}
                />
            )}
        </ImportReview>
    );
}

export function RosterImportScreen(): ReactNode {
    return (
        <ImportFlow
            text={TEXT}
            preview={useRosterPreview()}
            renderReview={(preview, controls) => <RosterReview preview={preview} controls={controls} />}
        />
    );
}
