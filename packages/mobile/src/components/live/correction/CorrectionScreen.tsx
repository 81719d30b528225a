import { formatScoreLine } from '@homestand/shared/scoring/labels';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { PlayByPlayList } from '../PlayByPlayList';
import { ScorerRoute } from '../ScorerRoute';
import { useScoring } from '../useScoring';

function CorrectionList({ gameId }: { gameId: string }): ReactNode {
    const { log, undoLastEntry } = useScoring(gameId);
    const header = (
        <View style={styles.header}>
            {log.events.at(-1)?.kind === 'correction' ? (
                <Notice tone="success" message="Change saved." action={{ label: 'Undo', onPress: undoLastEntry }} />
            ) : (
                <Notice tone="neutral" message="Tap a play to change it, delete it or add one that you missed." />
            )}
        </View>
    );
    return (
        <Screen title="Plays" subtitle={log.plays.length > 0 ? formatScoreLine(log.state) : undefined} hasBackButton>
            <PlayByPlayList
                log={log}
                includesBookkeeping
                header={log.plays.length > 1 ? header : undefined}
                onPressPlay={({ id }) => router.push(`/game/${gameId}/plays/${id}`)}
            />
        </Screen>
    );
}

export function CorrectionScreen(): ReactNode {
    return <ScorerRoute Content={CorrectionList} />;
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.md },
});
