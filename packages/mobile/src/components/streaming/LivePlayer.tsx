import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceServices } from '../../services/device/context';
import { usePlayback } from '../../state/streaming/usePlayback';
import { HlsView } from './HlsView';
import { OverlayBadge, OverlayButton, OverlayIconButton } from './Overlay';
import { VideoFrame, VideoStatus } from './VideoFrame';

export interface LivePlayerProps {
    gameId: string;
    playbackPath: string;
    /** Shown over the picture in full screen. */
    scoreboard?: ReactNode;
    isMuted: boolean;
    isFullScreen: boolean;
    onToggleMute(): void;
    onToggleFullScreen(): void;
    /** Reports how far the picture is behind the game. */
    onDelayChange?(delayMs: number): void;
}

export function LivePlayer(props: LivePlayerProps): ReactNode {
    const { gameId, playbackPath, scoreboard, isMuted, isFullScreen, onToggleMute, onToggleFullScreen, onDelayChange } = props;
    const { apiUrl, StreamView } = useDeviceServices();
    const insets = useSafeAreaInsets();
    const playback = usePlayback(gameId);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    const content = (
        <>
            {playback.mode === 'connecting' && <VideoStatus label="Connecting" />}
            {playback.mode === 'webRtc' && <StreamView stream={playback.stream} isMuted={isMuted} />}
            {playback.mode === 'hls' && (
                <HlsView uri={`${apiUrl}${playbackPath}/live.m3u8`} isMuted={isMuted} onDelayChange={onDelayChange} />
            )}
            <View style={[styles.overlay, isFullScreen && insets]}>
                <View style={styles.row}>
                    <OverlayBadge icon="circle" backgroundColor={palette.live} label="LIVE" />
                    <OverlayIconButton
                        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
                        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
                        onPress={onToggleFullScreen}
                    />
                </View>
                <View style={[styles.row, styles.bottomRow]}>
                    {isFullScreen && scoreboard ? <View style={styles.scoreboard}>{scoreboard}</View> : <View />}
                    {isMuted ? (
                        <OverlayButton icon="volume-off" label="Tap for sound" onPress={onToggleMute} />
                    ) : (
                        <OverlayIconButton icon="volume-high" label="Mute" onPress={onToggleMute} />
                    )}
                </View>
            </View>
        </>
    );
    if (!isFullScreen) return <VideoFrame>{content}</VideoFrame>;
    return (
        <Modal aria-label="Live video" supportedOrientations={['portrait', 'landscape']} onRequestClose={onToggleFullScreen}>
            <View style={styles.fullScreen}>{content}</View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fullScreen: { flex: 1, backgroundColor: palette.black },
    overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, justifyContent: 'space-between', padding: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.sm },
    bottomRow: { alignItems: 'flex-end', flexWrap: 'wrap' },
    scoreboard: {
        width: 340,
        maxWidth: '100%',
        padding: spacing.md,
        borderRadius: radius.card,
        backgroundColor: palette.scoreboard,
    },
});
