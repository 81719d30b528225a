import type { Schemas } from '@homestand/shared/api/types';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette } from '@homestand/shared/theme/tokens';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraFacing } from '../../services/device/video';
import { useGameLog } from '../../state/game/useGameLog';
import { useLandscapeLock } from '../../state/streaming/useLandscapeLock';
import { useShareWatchLink } from '../../state/watch/useShareWatchLink';
import { Text } from '../common/Text';
import { Scoreboard } from '../live/Scoreboard';
import type { BroadcastFrame } from './BroadcastLayout';
import { BroadcastPreview, type PreviewReason } from './BroadcastPreview';
import { LiveBroadcast } from './LiveBroadcast';

/** Switches between the preview and the broadcast, which cannot hold the camera at the same time. */
export function BroadcastCameraScreen({ stream }: { stream: Schemas['StreamDetails'] }): ReactNode {
    const { gameId } = stream;
    const { log, viewerCount } = useGameLog(gameId);
    const shareWatchLink = useShareWatchLink(gameId);
    const [phase, setPhase] = useState<PreviewReason | 'broadcasting'>('notStarted');
    const [facing, setFacing] = useState<CameraFacing>('back');
    const [isMuted, setIsMuted] = useState(false);
    const [isLandscapeLocked, setIsLandscapeLocked] = useState(false);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useLandscapeLock(isLandscapeLocked);

    const frame: BroadcastFrame = {
        scoreboard:
            log.plays.length > 0 ? (
                <Scoreboard summary={getScoreboardSummary(log.state)} />
            ) : (
                <Text variant="caption" color={palette.mutedOnNavy} maxFontSizeMultiplier={1.4} style={styles.scoreHint}>
                    The score shows here once scoring starts.
                </Text>
            ),
        isMuted,
        isLandscapeLocked,
        onToggleMute: () => setIsMuted(!isMuted),
        onToggleLandscape: () => setIsLandscapeLocked(!isLandscapeLocked),
        onFlip: () => setFacing(facing === 'back' ? 'front' : 'back'),
        onShare: () => shareWatchLink(),
    };
    if (phase === 'broadcasting') {
        // The room's count includes this phone.
        const otherViewerCount = Math.max(viewerCount - 1, 0);
        return <LiveBroadcast gameId={gameId} frame={frame} facing={facing} viewerCount={otherViewerCount} onEnded={setPhase} />;
    }
    return (
        <BroadcastPreview stream={stream} frame={frame} facing={facing} reason={phase} onStarted={() => setPhase('broadcasting')} />
    );
}

const styles = StyleSheet.create({
    scoreHint: { textAlign: 'center' },
});
