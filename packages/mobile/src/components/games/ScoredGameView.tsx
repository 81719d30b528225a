import type { Schemas } from '@homestand/shared/api/types';
import { formatDate } from '@homestand/shared/format/dateTime';
import { useDelayedValue } from '@homestand/shared/react/useDelayedValue';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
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
import { describeEarlyEnding, describeGameStatus } from './describeGameStatus';
import { FinalScore, GameHeader } from './GameHeader';
import { GameMenu } from './GameMenu';
import { LineScore } from './LineScore';
import { LiveActions } from './LiveActions';
import { RecapView } from './RecapView';
import { useOpenScoring } from './useOpenScoring';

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

/** The live view while a game is on, and its box score afterwards. */
export function ScoredGameView({ event, log: latestLog, viewerCount }: ScoredGameViewProps): ReactNode {
    const { timeZone } = useTeam();
    const isStaff = useIsStaff();
    const [videoDelayMs, setVideoDelayMs] = useState(0);
    const log = useDelayedValue(latestLog, videoDelayMs);
    const isFinal = log.state.status === 'final';
    const isCancelled = event.status === 'cancelled';
    const openScoring = useOpenScoring(event.id);
    const [viewName, setViewName] = useState<GameViewName>(isFinal || isStaff ? 'boxScore' : 'plays');
    const [isMenuOpen, setIsMenuOpen] = useState(false);

    const boxScore = computeBoxScore(log.state);
    const scoreboard = <Scoreboard summary={getScoreboardSummary(log.state)} />;
    const statusLabel = describeGameStatus(event, log.state);
    const subtitle = [statusLabel, formatDate(event.start, timeZone), event.competitionName].filter(Boolean).join(' · ');
    const isLive = log.state.status === 'live' && !isCancelled;
    const caption = isLive && viewerCount > 1 ? `${statusLabel} · ${viewerCount} watching` : subtitle;
    const isOver = isFinal || isCancelled;
    // During a game only the box score view has the line score, which leaves height for the video and the plays.
    const hasLineScore = isFinal ? boxScore.hasPlays : viewName === 'boxScore';
    const controls = (
        <View style={styles.controls}>
            {!isOver && <ConnectionNotice />}
            <SegmentedControl options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
        </View>
    );
    return (
        <View style={styles.fill}>
            <GameHeader caption={caption} onOpenMenu={() => setIsMenuOpen(true)}>
                {isFinal ? <FinalScore boxScore={boxScore} note={describeEarlyEnding(log.state)} /> : scoreboard}
                {hasLineScore && <LineScore boxScore={boxScore} />}
            </GameHeader>
            {isOver && <OfflineBanner />}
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
                {!isOver && <LiveActions gameId={event.id} onOpenScoring={openScoring} />}
            </SafeAreaView>
            {isMenuOpen && (
                <GameMenu
                    event={event}
                    log={log}
                    subtitle={subtitle}
                    onOpenScoring={openScoring}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: { gap: spacing.md },
    listHeader: { marginBottom: spacing.md },
});
