import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import { useDelayedValue } from '@homestand/shared/react/useDelayedValue';
import { canBroadcast } from '@homestand/shared/roster/roles';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { MAXIMUM_CONTENT_WIDTH } from '../../styles/theme';
import { Button } from '../common/Button';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScrollContent } from '../common/ScrollContent';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlayByPlayList } from '../live/PlayByPlayList';
import { Scoreboard } from '../live/Scoreboard';
import { GameVideo } from '../streaming/GameVideo';
import { PlayClipButton } from '../streaming/PlayClipButton';
import { StoredVersions } from '../sync/StoredVersions';
import { BoxScoreView } from './BoxScoreView';
import { ConnectionNotice } from './ConnectionNotice';
import { FinalScore, GameHeader } from './GameHeader';
import { GameMenu } from './GameMenu';
import { LineScore } from './LineScore';
import { RecapView } from './RecapView';

const VIEW_OPTIONS = [
    { value: 'boxScore', label: 'Box score' },
    { value: 'plays', label: 'Plays' },
    { value: 'recap', label: 'Recap' },
] as const;

type GameViewName = (typeof VIEW_OPTIONS)[number]['value'];

interface ScoredGameViewProps {
    event: Schemas['TeamEvent'];
    log: GameLog;
    viewerCount: number;
}

function LiveActions({ gameId }: { gameId: string }): ReactNode {
    const isStaff = useIsStaff();
    if (!canBroadcast(useTeam())) return null;
    return (
        <View style={styles.actions}>
            <Button
                variant="outline"
                icon="video-outline"
                label="Go live"
                style={styles.fill}
                onPress={() => router.push(`/game/${gameId}/broadcast`)}
            />
            {isStaff && (
                <Button
                    variant="accent"
                    label="Keep score"
                    style={styles.fill}
                    onPress={() => router.navigate(`/game/${gameId}/score`)}
                />
            )}
        </View>
    );
}

/** The live view while a game is on, and its box score afterwards. */
export function ScoredGameView({ event, log: latestLog, viewerCount }: ScoredGameViewProps): ReactNode {
    const { timeZone } = useTeam();
    const isStaff = useIsStaff();
    const [videoDelayMs, setVideoDelayMs] = useState(0);
    const log = useDelayedValue(latestLog, videoDelayMs);
    const isFinal = log.state.status === 'final';
    const [viewName, setViewName] = useState<GameViewName>(isFinal || isStaff ? 'boxScore' : 'plays');
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const boxScore = computeBoxScore(log.state);
    const scoreboard = <Scoreboard summary={getScoreboardSummary(log.state)} />;
    const subtitle = [formatDate(event.start, timeZone), event.competitionName].filter(Boolean).join(' · ');
    const liveCaption = viewerCount > 0 ? `Live · ${viewerCount} watching` : 'Live';
    const caption = log.state.status === 'live' ? liveCaption : `${isFinal ? 'Final' : 'Suspended'} · ${subtitle}`;
    const controls = (
        <View style={styles.controls}>
            {!isFinal && <ConnectionNotice />}
            <SegmentedControl options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
        </View>
    );
    return (
        <View style={styles.fill}>
            <GameHeader caption={caption} onOpenMenu={() => setIsMenuOpen(true)}>
                {isFinal ? <FinalScore boxScore={boxScore} /> : scoreboard}
                {viewName === 'boxScore' && (boxScore.hasPlays || !isFinal) && <LineScore boxScore={boxScore} />}
            </GameHeader>
            {isFinal && <OfflineBanner />}
            <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.fill}>
                <GameVideo gameId={event.id} scoreboard={scoreboard} onDelayChange={setVideoDelayMs} />
                {viewName === 'plays' ? (
                    <PlayByPlayList
                        log={log}
                        isOldestFirst={isFinal}
                        header={<View style={styles.listHeader}>{controls}</View>}
                        renderAccessory={({ id }) => <PlayClipButton gameId={event.id} playId={id} />}
                    />
                ) : (
                    <ScrollContent>
                        {controls}
                        {viewName === 'recap' && <RecapView log={log} />}
                        {viewName === 'boxScore' && <BoxScoreView gameId={event.id} log={log} boxScore={boxScore} />}
                        <StoredVersions gameId={event.id} />
                    </ScrollContent>
                )}
                {!isFinal && <LiveActions gameId={event.id} />}
            </SafeAreaView>
            {isMenuOpen && <GameMenu event={event} log={log} subtitle={subtitle} onClose={() => setIsMenuOpen(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: { gap: spacing.md },
    listHeader: { marginBottom: spacing.md },
    actions: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
});
