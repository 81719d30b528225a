import { formatDate } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { listPlayerIds } from '@homestand/shared/lineup/battingOrder';
import { spacing } from '@homestand/shared/theme/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLineupEditor, type LineupEditor } from '../../state/lineups/useLineupEditor';
import { useTeam } from '../../state/teams/TeamContext';
import { MAXIMUM_CONTENT_WIDTH } from '../../styles/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { AllInningsView } from './AllInningsView';
import { BattingOrderView } from './BattingOrderView';
import { DefenseActions } from './DefenseActions';
import { DefenseView } from './DefenseView';
import { DraftNotice } from './DraftNotice';
import { DugoutCardButton } from './DugoutCardButton';
import { SaveStatus } from './SaveStatus';

const VIEW_OPTIONS = [
    { value: 'batting', label: 'Batting' },
    { value: 'defense', label: 'Defense' },
    { value: 'allInnings', label: 'All innings' },
] as const;
type LineupView = (typeof VIEW_OPTIONS)[number]['value'];

function EmptyLineup({ canEdit }: { canEdit: boolean }): ReactNode {
    if (!canEdit) return <EmptyState title="No lineup yet" message="The batting order shows up here once a coach sets it." />;
    return (
        <EmptyState title="Add players first" message="Once your roster is in, the batting order and a fair defense take a minute.">
            <Button label="Add player" icon="plus" onPress={() => router.push('/player/new')} />
        </EmptyState>
    );
}

function LineupSkeleton(): ReactNode {
    return (
        <>
            <Skeleton height={44} />
            <SkeletonRows rowCount={9} />
        </>
    );
}

export function LineupScreen(): ReactNode {
    const { id: eventId } = useLocalSearchParams<{ id: string }>();
    const { timeZone } = useTeam();
    const editorQuery = useLineupEditor(eventId);
    const [view, setView] = useState<LineupView>('batting');
    const [selectedInningIndex, setSelectedInningIndex] = useState(0);
    const editor = editorQuery.data;
    const hasPlayers = editor !== undefined && listPlayerIds(editor.lineup).length > 0;
    const inningIndex = Math.min(selectedInningIndex, (editor?.rotation.inningCount ?? 1) - 1);

    function renderEditor(loadedEditor: LineupEditor): ReactNode {
        if (!hasPlayers) return <EmptyLineup canEdit={loadedEditor.canEdit} />;
        return (
            <>
                <View style={styles.header}>
                    <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
                    <DraftNotice editor={loadedEditor} />
                </View>
                {view === 'batting' && <BattingOrderView editor={loadedEditor} />}
                {view === 'defense' && (
                    <DefenseView editor={loadedEditor} inningIndex={inningIndex} onSelectInning={setSelectedInningIndex} />
                )}
                {view === 'allInnings' && <AllInningsView editor={loadedEditor} />}
            </>
        );
    }

    function renderFooter(loadedEditor: LineupEditor): ReactNode {
        const { undoableEdit } = loadedEditor;
        const undoNotice = undoableEdit && (
            <Notice tone="success" message={undoableEdit.message} action={{ label: 'Undo', onPress: undoableEdit.undo }} />
        );
        if (view === 'batting') return undoNotice;
        return (
            <>
                {undoNotice}
                <DefenseActions editor={loadedEditor} inningIndex={view === 'defense' ? inningIndex : null} />
            </>
        );
    }

    return (
        <Screen
            title="Lineup"
            subtitle={editor && `${formatEventTitle(editor.event)} · ${formatDate(editor.event.start, timeZone)}`}
            hasBackButton
            headerRight={
                hasPlayers && (
                    <>
                        {editor.canEdit && <SaveStatus eventId={eventId} />}
                        <DugoutCardButton editor={editor} />
                    </>
                )
            }
            footer={hasPlayers && editor.canEdit && renderFooter(editor)}
        >
            <QueryBoundary query={editorQuery} skeleton={<LineupSkeleton />}>
                {renderEditor}
            </QueryBoundary>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
});
