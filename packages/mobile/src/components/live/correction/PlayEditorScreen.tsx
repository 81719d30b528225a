import { getStateBefore } from '@homestand/shared/scoring/gameLog';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '../../common/EmptyState';
import { SkeletonForm } from '../../common/LoadingState';
import { Screen } from '../../common/Screen';
import { navigateBack } from '../../common/ScreenHeader';
import { ScorerRoute } from '../ScorerRoute';
import { useScoring } from '../useScoring';
import { PlayEditor } from './PlayEditor';

function PlayEditorContent({ gameId }: { gameId: string }): ReactNode {
    const { playId } = useLocalSearchParams<{ playId: string }>();
    const { log, recordEntry } = useScoring(gameId);
    const [isSaved, setIsSaved] = useState(false);
    const play = log.plays.find(({ id, entry }) => id === playId && entry.kind !== 'start');
    const stateBefore = useMemo(() => getStateBefore(log, playId), [log, playId]);

    // Leaves only after the editor, and with it the discard guard, has unmounted.
    useEffect(() => {
        if (isSaved) navigateBack();
    }, [isSaved]);

    if (isSaved || !play || !stateBefore) {
        return (
            <Screen title="Adjust play" hasBackButton>
                {!isSaved && (
                    <EmptyState
                        icon="baseball"
                        title="Play not found"
                        message="This play was undone or deleted. Go back to pick another."
                    />
                )}
            </Screen>
        );
    }
    return (
        <PlayEditor
            key={playId}
            gameId={gameId}
            log={log}
            play={play}
            stateBefore={stateBefore}
            onSave={(changes) => {
                setIsSaved(true);
                recordEntry({ kind: 'correction', changes });
            }}
        />
    );
}

export function PlayEditorScreen(): ReactNode {
    return <ScorerRoute Content={PlayEditorContent} skeleton={<SkeletonForm />} />;
}
