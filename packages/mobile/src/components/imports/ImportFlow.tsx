import { hasErrorCode } from '@homestand/shared/api/client';
import type { UseMutationResult } from '@tanstack/react-query';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import type { PickedDocument } from '../../services/device/file';
import { getErrorMessage } from '../../services/errorMessages';
import type { PreviewRequest } from '../../state/imports/useImports';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { IMPORT_ERROR_MESSAGES } from './importMessages';

export interface ImportFlowText {
    title: string;
    heading: string;
    introduction: string;
    tips: { icon: IconName; title: string; subtitle: string }[];
    missingHeaderMessage: string;
}

export interface ReviewControls {
    title: string;
    fileName: string;
    chooseFile: () => void;
    /** Reads the same file again, with `teamName` as our team. */
    selectTeamName: (teamName: string) => void;
}

interface ImportFlowProps<Preview> {
    text: ImportFlowText;
    preview: UseMutationResult<Preview, Error, PreviewRequest>;
    renderReview: (preview: Preview, controls: ReviewControls) => ReactNode;
}

/** Picks and uploads a file, then hands its preview to the review step. */
export function ImportFlow<Preview>({ text, preview, renderReview }: ImportFlowProps<Preview>): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const { pickDocument } = useDeviceServices();
    const showError = useErrorToast();
    const [document, setDocument] = useState<PickedDocument | null>(null);
    useEffect(() => () => document?.release(), [document]);

    function uploadDocument(pickedDocument: PickedDocument | null): void {
        if (!pickedDocument) return;
        setDocument(pickedDocument);
        preview.mutate({ document: pickedDocument });
    }

    const { title } = text;
    const chooseFile = (): void => void pickDocument().then(uploadDocument, showError);
    if (preview.data && document) {
        const selectTeamName = (teamName: string): void => preview.mutate({ document, teamName });
        const controls = { title, fileName: document.name, chooseFile, selectTeamName };
        return <Fragment key={preview.submittedAt}>{renderReview(preview.data, controls)}</Fragment>;
    }
    if (!isStaff) return <StaffOnlyScreen title={title} />;

    const { error } = preview;
    const errorMessage = hasErrorCode(error, 'IMPORT_NO_HEADER')
        ? text.missingHeaderMessage
        : getErrorMessage(error, IMPORT_ERROR_MESSAGES);
    return (
        <Screen
            title={title}
            subtitle={team.name}
            hasBackButton
            footer={
                <>
                    {error && <Notice tone="danger" message={errorMessage} />}
                    <Button
                        variant="accent"
                        icon="file-upload-outline"
                        label="Choose a file"
                        isLoading={preview.isPending}
                        onPress={chooseFile}
                    />
                </>
            }
        >
            <ScrollContent isRefreshable={false}>
                <EmptyState icon="file-table-outline" title={text.heading} message={text.introduction} />
                <RowCard tabIndex={0}>
                    {text.tips.map((tip) => (
                        <ListRow key={tip.title} {...tip} />
                    ))}
                </RowCard>
            </ScrollContent>
        </Screen>
    );
}
