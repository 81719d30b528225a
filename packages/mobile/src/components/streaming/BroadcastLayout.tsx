import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { darkTheme } from '../../styles/theme';
import { navigateBack } from '../common/ScreenHeader';
import { BroadcastControl } from './BroadcastControls';
import { OverlayButton, OverlayIconButton } from './Overlay';

/** What the preview and the broadcast have in common. */
export interface BroadcastFrame {
    scoreboard: ReactNode;
    isMuted: boolean;
    isLandscapeLocked: boolean;
    onToggleMute(): void;
    onToggleLandscape(): void;
    onFlip(): void;
    onShare(): void;
}

interface BroadcastLayoutProps {
    frame: BroadcastFrame;
    picture: ReactNode;
    badges: ReactNode;
    notice: ReactNode;
    mainButton: ReactNode;
    onClip?: () => void;
}

/** The picture fills the screen. The controls lie along the bottom, or along the right edge in landscape. */
export function BroadcastLayout({ frame, picture, badges, notice, mainButton, onClip }: BroadcastLayoutProps): ReactNode {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    const { isMuted, isLandscapeLocked } = frame;
    const controls = (
        <View style={[styles.controls, isLandscape ? styles.panel : styles.row]}>
            <BroadcastControl
                label={isMuted ? 'Unmute' : 'Mute'}
                icon={isMuted ? 'microphone-off' : 'microphone'}
                isAlerting={isMuted}
                onPress={frame.onToggleMute}
            />
            <BroadcastControl label="Flip" icon="camera-flip" onPress={frame.onFlip} />
            {mainButton}
            <BroadcastControl label="Clip" icon="movie-star" onPress={onClip} />
            <BroadcastControl label="Share" icon="share-variant" onPress={frame.onShare} />
        </View>
    );
    return (
        <View style={styles.screen}>
            {picture}
            <SafeAreaView style={[styles.overlay, styles.row]}>
                <View style={styles.main}>
                    <View style={[styles.row, styles.topBar]}>
                        <OverlayIconButton icon="close" label="Close" onPress={navigateBack} />
                        <View style={[styles.row, styles.badges]}>{badges}</View>
                    </View>
                    <ThemeProvider theme={darkTheme}>{notice}</ThemeProvider>
                    <View style={styles.rotation}>
                        {(!isLandscape || isLandscapeLocked) && (
                            <OverlayButton
                                icon="phone-rotate-landscape"
                                label={isLandscapeLocked ? 'Unlock rotation' : 'Film sideways'}
                                onPress={frame.onToggleLandscape}
                            />
                        )}
                    </View>
                    <View style={[styles.panel, isLandscape && styles.landscapeScore]}>
                        {frame.scoreboard}
                        {!isLandscape && controls}
                    </View>
                </View>
                {isLandscape && controls}
            </SafeAreaView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.black },
    overlay: { flex: 1, gap: spacing.md, padding: spacing.md },
    row: { flexDirection: 'row' },
    main: { flex: 1, gap: spacing.sm },
    topBar: { alignItems: 'center', gap: spacing.sm },
    badges: { flex: 1, flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
    rotation: { flex: 1, alignItems: 'flex-end' },
    panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.sheet, backgroundColor: palette.scoreboard },
    landscapeScore: { width: 340, maxWidth: '100%' },
    controls: { alignItems: 'center', justifyContent: 'space-between' },
});
