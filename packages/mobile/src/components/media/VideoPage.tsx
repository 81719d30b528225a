import type { Schemas } from '@homestand/shared/api/types';
import { palette } from '@homestand/shared/theme/tokens';
import { useEvent } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, AppState, StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../services/device/context';
import { LoadFailure } from './LoadFailure';
import { MediaImage } from './MediaImage';

/** The children cover the picture while it can play. */
interface PlaybackOptions extends PropsWithChildren {
    /** A feed loops without controls. Otherwise the video plays once, with the system's controls. */
    isInFeed?: boolean;
    isMuted?: boolean;
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
    player.muted = isMuted;
    // The default audio session obeys the silent switch. Muted playback leaves the user's own music playing.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: isMuted ? 'mixWithOthers' : 'doNotMix' });
}

function Playback({
    url,
    isInFeed = false,
    isMuted = false,
    onRetry,
    children,
}: PlaybackOptions & { url: string; onRetry: () => void }): ReactNode {
    const { apiUrl } = useDeviceServices();
    const player = useVideoPlayer(apiUrl + url, (newPlayer) => {
        newPlayer.loop = isInFeed;
    });
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    const [hasLoaded, setHasLoaded] = useState(false);
    if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);

    useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);
    useEffect(() => {
        if (hasLoaded) player.play();
    }, [player, hasLoaded]);
    useEffect(() => {
        // The player pauses in the background, and a feed has no play button.
        const subscription = AppState.addEventListener('change', (appState) => isInFeed && appState === 'active' && player.play());
        return () => subscription.remove();
    }, [player, isInFeed]);

    if (status === 'error') return <LoadFailure kind="video" onRetry={onRetry} />;
    return (
        <>
            <VideoView
                player={player}
                nativeControls={!isInFeed}
                contentFit="contain"
                surfaceType="textureView"
                playsInline
                style={styles.video}
            />
            {status !== 'readyToPlay' && (
                <ActivityIndicator aria-label="Loading" size="large" color={palette.white} style={styles.spinner} />
            )}
            {children}
        </>
    );
}

/** Only the current page of the focused screen has a player, so that one video plays and loads at a time. */
export function VideoPage({
    media,
    isCurrent,
    ...options
}: PlaybackOptions & { media: Schemas['Media']; isCurrent: boolean }): ReactNode {
    const isFocused = useIsFocused();
    const [attemptCount, setAttemptCount] = useState(0);
    return (
        <View style={StyleSheet.absoluteFill}>
            {media.thumbUrl && <MediaImage url={media.thumbUrl} contentFit="contain" />}
            {isCurrent && isFocused && media.url && (
                <Playback
                    key={`${media.url}:${attemptCount}`}
                    url={media.url}
                    {...options}
                    onRetry={() => setAttemptCount(attemptCount + 1)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    video: { position: 'absolute', width: '100%', height: '100%' },
    spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
