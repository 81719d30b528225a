import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { groupBy } from '@homestand/shared/stats/groupBy';
import { spacing } from '@homestand/shared/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/errorMessages';
import type { Draft, ImportDrafts } from '../../state/imports/useImportDrafts';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { DraftRow, type DraftSummary } from './DraftRow';
import type { ReviewControls } from './ImportFlow';
import { IMPORT_ERROR_MESSAGES } from './importMessages';

const MAXIMUM_LISTED_ROW_COUNT = 8;
const MAXIMUM_REASON_COUNT = 12;

export interface DraftFormProps<Values> {
    values: Values;
    onSave: (values: Values) => void;
}

interface ImportReviewProps<Values> extends PropsWithChildren {
    controls: ReviewControls;
    noun: 'player' | 'event';
    destination: '/roster' | '/schedule';
    state: ImportDrafts<Values>;
    skipped: Schemas['SkippedImportRow'][];
    /** By draft id, for included drafts. */
    errors: Map<string, string>;
    summarizeValues: (values: Values) => DraftSummary;
    renderForm: (props: DraftFormProps<Values>) => ReactNode;
    importValues: (values: Values[]) => Promise<Schemas['ImportResult']>;
}

function SkippedRows({ skipped }: { skipped: Schemas['SkippedImportRow'][] }): ReactNode {
    if (skipped.length === 0) return null;
    return (
        <View style={styles.section}>
            <SectionHeader title="Left out" />
            <RowCard>
                {[...groupBy(skipped, ({ reason }) => reason)].slice(0, MAXIMUM_REASON_COUNT).map(([reason, rows]) => {
                    const numbers = [...new Set(rows.map(({ rowNumber }) => rowNumber))];
                    const overflowText =
                        numbers.length > MAXIMUM_LISTED_ROW_COUNT ? ` and ${numbers.length - MAXIMUM_LISTED_ROW_COUNT} more` : '';
                    const title = `${numbers.length > 1 ? 'Rows' : 'Row'} ${numbers.slice(0, MAXIMUM_LISTED_ROW_COUNT).join(', ')}${overflowText}`;
                    return <ListRow key={reason} icon="minus-circle-outline" title={title} subtitle={reason} />;
                })}
            </RowCard>
        </View>
    );
}

function DraftProblems({ warnings, error }: { warnings: string[]; error?: string }): ReactNode {
    const message = [...warnings, error].filter(Boolean).join(' ');
    return message !== '' && <Notice tone={error ? 'danger' : 'warning'} message={message} />;
}

/** Lists a file's rows to fix or skip, and imports them. The children appear above the list. */
export function ImportReview<Values>(props: ImportReviewProps<Values>): ReactNode {
    const { controls, noun, destination, skipped, errors, summarizeValues, renderForm, importValues, children } = props;
    const { drafts, includedDrafts, hasEdits, updateDrafts } = props.state;
    const showToast = useToast();
    const confirm = useConfirm();
    const [editedDraft, setEditedDraft] = useState<Draft<Values>>();
    const importMutation = useMutation({ mutationFn: () => importValues(includedDrafts.map(({ values }) => values)) });
    const result = importMutation.data;
    useDiscardGuard(hasEdits && !result);

    // Navigates in an effect, so that the discard guard is already off.
    useEffect(() => {
        if (!result) return;
        showToast(result.importedCount > 0 ? `${formatCount(result.importedCount, noun)} added.` : 'Everything was already here.');
        router.dismissTo(destination);
    }, [result, noun, destination, showToast]);

    const invalidDrafts = drafts.filter(({ id }) => errors.has(id));

    async function changeFile(): Promise<void> {
        const message = `Your changes to the rows of ${controls.fileName} will be lost.`;
        if (
            hasEdits &&
            !(await confirm({ title: 'Use another file?', message, confirmLabel: 'Choose another file', isDestructive: true }))
        )
            return;
        controls.chooseFile();
    }

    /** After a fix, the next row that needs one opens. */
    function saveDraft(savedDraft: Draft<Values>, values: Values): void {
        updateDrafts(({ id }) => id === savedDraft.id && { values, warnings: [], isIncluded: true, isDuplicate: false });
        const invalidIndex = invalidDrafts.findIndex(({ id }) => id === savedDraft.id);
        setEditedDraft(invalidIndex === -1 ? undefined : invalidDrafts[invalidIndex + 1]);
    }

    function renderMainButton(): ReactNode {
        if (invalidDrafts.length > 0) {
            const label = `Fix ${formatCount(invalidDrafts.length, 'row')}`;
            return <Button variant="accent" label={label} onPress={() => setEditedDraft(invalidDrafts[0])} />;
        }
        if (includedDrafts.length === 0)
            return <Button variant="outline" label="Choose another file" onPress={controls.chooseFile} />;
        const label = `Import ${formatCount(includedDrafts.length, noun)}`;
        return (
            <Button variant="accent" label={label} isLoading={importMutation.isPending} onPress={() => importMutation.mutate()} />
        );
    }

    return (
        <Screen
            hasBackButton
            title={controls.title}
            subtitle={controls.fileName}
            headerRight={<HeaderButton icon="file-replace-outline" label="Change file" onPress={changeFile} />}
            footer={
                <>
                    {importMutation.error && (
                        <Notice tone="danger" message={getErrorMessage(importMutation.error, IMPORT_ERROR_MESSAGES)} />
                    )}
                    {renderMainButton()}
                </>
            }
        >
            <CardList
                isRefreshable={false}
                sections={[{ title: `${includedDrafts.length} of ${formatCount(drafts.length, noun)} selected`, data: drafts }]}
                ListHeaderComponent={children ? <View style={styles.section}>{children}</View> : null}
                ListEmptyComponent={
                    children ? null : (
                        <EmptyState
                            icon="file-search-outline"
                            title={`No ${noun}s found`}
                            message="Check the file, or choose another."
                        />
                    )
                }
                ListFooterComponent={<SkippedRows skipped={skipped} />}
                renderRow={(draft) => (
                    <DraftRow
                        {...summarizeValues(draft.values)}
                        draft={draft}
                        error={errors.get(draft.id)}
                        onToggle={() => updateDrafts(({ id, isIncluded }) => id === draft.id && { isIncluded: !isIncluded })}
                        onEdit={() => setEditedDraft(draft)}
                    />
                )}
            />
            {editedDraft && (
                <Sheet
                    key={editedDraft.id}
                    title={summarizeValues(editedDraft.values).title}
                    onClose={() => setEditedDraft(undefined)}
                >
                    <DraftProblems warnings={editedDraft.warnings} error={errors.get(editedDraft.id)} />
                    {renderForm({ values: editedDraft.values, onSave: (values) => saveDraft(editedDraft, values) })}
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md, marginBottom: spacing.md },
});
