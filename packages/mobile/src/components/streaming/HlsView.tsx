import { TYPICAL_HLS_DELAY_MS } from '@homestand/shared/streaming/limits';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const RETRY_DELAY_MS = 3_000;
const OFFSET_INTERVAL_SEC = 2;
const MAXIMUM_OFFSET_SEC = 60;

interface HlsViewProps {
    uri: string;
    isMuted: boolean;
    /** Reports how far the picture is behind the game. */
    onDelayChange?(delayMs: number): void;
}

/** The player compares the playlist's capture times with the phone's clock, so a value out of range means that the clock is wrong. */
function convertOffsetToDelay(offsetSec: number | null): number {
    return offsetSec !== null && offsetSec > 0 && offsetSec <= MAXIMUM_OFFSET_SEC
        ? Math.round(offsetSec) * 1000
        : TYPICAL_HLS_DELAY_MS;
}

function startPlayer(player: VideoPlayer, isMuted: boolean): void {
    player.muted = isMuted;
    player.play();
}

/** Plays a live playlist, and loads it again after an error, such as the 404 before the first segment. */
export function HlsView({ uri, isMuted, onDelayChange }: HlsViewProps): ReactNode {
    const player = useVideoPlayer(uri, (newPlayer) => {
        newPlayer.timeUpdateEventInterval = OFFSET_INTERVAL_SEC;
    });
    const statusChange = useEvent(player, 'statusChange', { status: player.status });

    useEffect(() => {
        if (statusChange.status !== 'error') return startPlayer(player, isMuted);
        const timer = setInterval(() => player.replaceAsync(uri).catch(() => null), RETRY_DELAY_MS);
        return () => clearInterval(timer);
    }, [player, uri, isMuted, statusChange]);

    useEffect(() => {
        onDelayChange?.(TYPICAL_HLS_DELAY_MS);
        return () => onDelayChange?.(0);
    }, [onDelayChange]);
    useEventListener(player, 'timeUpdate', ({ currentOffsetFromLive }) =>
        onDelayChange?.(convertOffsetToDelay(currentOffsetFromLive))
    );

    return <VideoView player={player} nativeControls={false} playsInline style={styles.video} />;
}

const styles = StyleSheet.create({
    video: { position: 'absolute', width: '100%', height: '100%' },
});
