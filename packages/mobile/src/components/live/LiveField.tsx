import { findPlayer, getBatterId } from '@homestand/shared/scoring/gameQueries';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { formatBase } from '@homestand/shared/scoring/labels';
import { MINIMUM_TOUCH_SIZE, palette, radius } from '@homestand/shared/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { BASE_POINTS, FIELD_SIZE, FieldDiagram } from '../common/FieldDiagram';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getPlayerName } from './playerLabels';

const MAXIMUM_SCALE = 1.65;
/** Below this scale, name tags and touch targets would overlap, so the outfield is cropped first. */
const COMFORTABLE_SCALE = 0.7;
/** Below this scale, the name tag under first base would cover the batter. */
const MINIMUM_TAG_BELOW_SCALE = 0.8;
/** The diagram's height from its bottom edge to just above the runner on second. */
const INFIELD_HEIGHT = 196;
const FADE_HEIGHT = 16;
const NAME_TAG_WIDTH = 84;
const BATTERS_BOX_OFFSET = 30;

interface RunnerMarkerProps {
    base: number;
    name: string;
    jersey: number | null;
    scale: number;
    onPress: (base: number) => void;
}

function computeScale({ width, height }: { width: number; height: number }): number {
    const heightScale = Math.max(height / FIELD_SIZE.height, Math.min(COMFORTABLE_SCALE, height / INFIELD_HEIGHT));
    return Math.min(width / FIELD_SIZE.width, heightScale, MAXIMUM_SCALE);
}

function getMarkerPosition(base: number, scale: number): { left: number; top: number } {
    const { x, y } = BASE_POINTS[base] ?? BASE_POINTS[0];
    return { left: x * scale - MINIMUM_TOUCH_SIZE / 2, top: y * scale - MINIMUM_TOUCH_SIZE / 2 };
}

function PlayerDisc({ jersey, isBatter }: { jersey: number | null; isBatter?: boolean }): ReactNode {
    return (
        <View style={[styles.disc, isBatter && styles.batterDisc]}>
            {jersey === null ? (
                <Icon name={isBatter ? 'baseball-bat' : 'run'} size={20} color={palette.navy} />
            ) : (
                <Text variant="heading" color={palette.navy} maxFontSizeMultiplier={1}>
                    {jersey}
                </Text>
            )}
        </View>
    );
}

const RunnerMarker = memo(function RunnerMarker({ base, name, jersey, scale, onPress }: RunnerMarkerProps): ReactNode {
    return (
        <Touchable
            aria-label={`${name} on ${formatBase(base)}`}
            style={[styles.marker, getMarkerPosition(base, scale)]}
            onPress={() => onPress(base)}
        >
            <PlayerDisc jersey={jersey} />
            {scale >= COMFORTABLE_SCALE && (
                <View style={[styles.nameTagFrame, base === 1 && scale < MINIMUM_TAG_BELOW_SCALE && styles.nameTagBeside]}>
                    <Text variant="badge" color={palette.navy} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.nameTag}>
                        {name}
                    </Text>
                </View>
            )}
        </Touchable>
    );
});

/** Takes the space that the controls leave. */
export function LiveField({ state, onPressRunner }: { state: GameState; onPressRunner: (base: number) => void }): ReactNode {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const { background } = useAppTheme().colors;
    const scale = computeScale(size);
    const croppedHeight = FIELD_SIZE.height * scale - size.height;
    return (
        <View
            style={styles.container}
            onLayout={({ nativeEvent: { layout } }) => {
                // A screen below the current one reports no size, and would lose its runners until the next layout.
                if (layout.width > 0) setSize(layout);
            }}
        >
            <View style={[styles.diagram, { bottom: Math.max(0, -croppedHeight / 2) }]}>
                <FieldDiagram width={FIELD_SIZE.width * scale} />
                {croppedHeight > FADE_HEIGHT / 2 && (
                    <LinearGradient
                        colors={[background, `${background}00`]}
                        style={[styles.fade, { top: Math.floor(croppedHeight) }]}
                    />
                )}
                {scale > 0 && state.status === 'live' && (
                    <>
                        <View aria-hidden style={[styles.marker, styles.batter, getMarkerPosition(0, scale)]}>
                            <PlayerDisc isBatter jersey={findPlayer(state, getBatterId(state))?.jersey ?? null} />
                        </View>
                        {state.runners.map(({ base, playerId }) => (
                            <RunnerMarker
                                key={base}
                                base={base}
                                name={getPlayerName(state, playerId)}
                                jersey={findPlayer(state, playerId)?.jersey ?? null}
                                scale={scale}
                                onPress={onPressRunner}
                            />
                        ))}
                    </>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', overflow: 'hidden' },
    diagram: { position: 'absolute' },
    fade: { position: 'absolute', left: 0, right: 0, height: FADE_HEIGHT },
    marker: {
        position: 'absolute',
        width: MINIMUM_TOUCH_SIZE,
        height: MINIMUM_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    batter: { marginLeft: BATTERS_BOX_OFFSET, marginTop: -3 },
    disc: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: palette.white,
        backgroundColor: palette.amber,
    },
    batterDisc: { borderColor: palette.navy, backgroundColor: palette.chalk },
    nameTagFrame: { position: 'absolute', top: 36, width: NAME_TAG_WIDTH, alignItems: 'center' },
    nameTagBeside: { top: 14, left: MINIMUM_TOUCH_SIZE - 2, alignItems: 'flex-start' },
    nameTag: { paddingHorizontal: 6, borderRadius: 6, overflow: 'hidden', backgroundColor: palette.white },
});
