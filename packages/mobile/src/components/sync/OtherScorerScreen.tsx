import { isUnreachableError } from '@homestand/shared/api/client';
import { formatCount } from '@homestand/shared/format/count';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorToast } from '../../hooks/useToast';
import { selectLocalGame } from '../../state/game/gameSlice';
import { getPlayQueue } from '../../state/game/playSession';
import { useGameKey } from '../../state/game/useGameKey';
import { useAppSelector } from '../../state/store';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Scoreboard } from '../live/Scoreboard';

/** Shows until the other device's lock is released, lapses or is taken over. */
export function OtherScorerScreen({ gameId }: { gameId: string }): ReactNode {
    const key = useGameKey(gameId);
    const showError = useErrorToast();
    const game = useAppSelector((state) => selectLocalGame(state, gameId));
    const expiresAtMs = game?.otherScorer?.expiresAtMs ?? 0;
    const takeover = useMutation({
        mutationFn: () => getPlayQueue().takeOver(key),
        // Without a signal the coach scores on, and the server decides once the queue arrives.
        onError: (error) => (isUnreachableError(error) ? getPlayQueue().receiveLock(key, null) : showError(error)),
    });

    useEffect(() => {
        const timer = setTimeout(() => getPlayQueue().receiveLock(key, null), expiresAtMs - Date.now());
        return () => clearTimeout(timer);
    }, [key, expiresAtMs]);

    if (!game) return null;
    const unsentCount = countUnsentEvents(game);
    return (
        <Screen title="Scoring" hasBackButton>
            <ScrollContent isRefreshable={false}>
                <Card style={styles.scoreboard}>
                    <Scoreboard summary={getScoreboardSummary(game.log.state)} />
                </Card>
                {unsentCount > 0 && (
                    <Notice message={`${formatCount(unsentCount, 'play')} from this phone will be sent if you take over.`} />
                )}
                <EmptyState
                    icon="account-edit-outline"
                    title={`${game.otherScorer?.name ?? 'Another coach'} is scoring`}
                    message="One phone scores at a time. If you take over, you carry on from the last pitch and the other phone stops."
                >
                    <Button
                        variant="accent"
                        label="Take over scoring"
                        isLoading={takeover.isPending}
                        onPress={() => takeover.mutate()}
                    />
                    <Button variant="outline" label="Follow the game" onPress={() => router.dismissTo(`/game/${gameId}`)} />
                </EmptyState>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    scoreboard: { paddingVertical: spacing.md, backgroundColor: palette.scoreboardPanel, borderColor: palette.scoreboardBorder },
});
