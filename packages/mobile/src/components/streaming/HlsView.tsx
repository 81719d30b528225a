import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const RETRY_DELAY_MS = 3_000;

function startPlayer(player: VideoPlayer, isMuted: boolean): void {
    player.muted = isMuted;
    player.play();
}

/** Plays a live playlist, and loads it again after an error, such as the 404 before the first segment. */
export function HlsView({ uri, isMuted }: { uri: string; isMuted: boolean }): ReactNode {
    const player = useVideoPlayer(uri);
    const statusChange = useEvent(player, 'statusChange', { status: player.status });

    useEffect(() => {
        if (statusChange.status !== 'error') return startPlayer(player, isMuted);
        const timer = setInterval(() => player.replaceAsync(uri).catch(() => null), RETRY_DELAY_MS);
        return () => clearInterval(timer);
    }, [player, uri, isMuted, statusChange]);

    return <VideoView player={player} nativeControls={false} playsInline style={styles.video} />;
}

const styles = StyleSheet.create({
    video: { position: 'absolute', width: '100%', height: '100%' },
});
