import { PITCH_LABELS } from '@homestand/shared/scoring/labels';
import type { PitchType } from '@homestand/shared/scoring/playTypes';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const MINIMUM_PITCH_BUTTON_HEIGHT = 56;

export type PadPitch = Extract<PitchType, 'ball' | 'calledStrike' | 'swingingStrike' | 'foul' | 'hitByPitch'>;

interface PitchPadProps {
    buttonHeight: number;
    canHitBatter: boolean;
    canSteal: boolean;
    onPitch: (pitch: PadPitch) => void;
    onInPlay: () => void;
    onSteal: () => void;
    onMorePlays: () => void;
}

interface PadButtonProps {
    label: string;
    onPress: () => void;
}

function PitchButton({ label, height, color, onPress }: PadButtonProps & { height: number; color: string }): ReactNode {
    const isMainAction = color === palette.amber;
    return (
        <View style={[styles.cell, isMainAction && styles.wideCell]}>
            <Touchable style={[styles.button, { minHeight: height, backgroundColor: color }]} onPress={onPress}>
                <Text
                    variant={isMainAction ? 'title' : 'heading'}
                    color={isMainAction ? palette.navy : palette.white}
                    maxFontSizeMultiplier={1.15}
                    style={[styles.label, styles.uppercase, !isMainAction && styles.twoLines]}
                >
                    {label}
                </Text>
            </Touchable>
        </View>
    );
}

function SecondaryButton({ label, disabled, onPress }: PadButtonProps & { disabled?: boolean }): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={styles.cell}>
            <Touchable
                disabled={disabled}
                style={[styles.button, styles.outlined, { borderColor: colors.inputBorder }]}
                onPress={onPress}
            >
                <Text variant="label" maxFontSizeMultiplier={1.15} style={styles.label}>
                    {label}
                </Text>
            </Touchable>
        </View>
    );
}

/** An illegal entry is disabled instead of removed, so that no button ever moves under the scorer's thumb. */
export const PitchPad = memo(function PitchPad(props: PitchPadProps): ReactNode {
    const { buttonHeight, canHitBatter, canSteal, onPitch, onInPlay, onSteal, onMorePlays } = props;
    const renderPitch = (pitch: PadPitch, color: string): ReactNode => (
        <PitchButton label={PITCH_LABELS[pitch]} height={buttonHeight} color={color} onPress={() => onPitch(pitch)} />
    );
    return (
        <View style={styles.pad}>
            <View style={styles.row}>
                {renderPitch('ball', palette.ball)}
                {renderPitch('calledStrike', palette.strike)}
                {renderPitch('swingingStrike', palette.strike)}
            </View>
            <View style={styles.row}>
                {renderPitch('foul', palette.navyTertiary)}
                <PitchButton label={PITCH_LABELS.inPlay} height={buttonHeight} color={palette.amber} onPress={onInPlay} />
            </View>
            <View style={styles.row}>
                <SecondaryButton label={PITCH_LABELS.hitByPitch} disabled={!canHitBatter} onPress={() => onPitch('hitByPitch')} />
                <SecondaryButton label="Stolen base" disabled={!canSteal} onPress={onSteal} />
                <SecondaryButton label="More plays" onPress={onMorePlays} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    pad: { gap: spacing.sm, marginHorizontal: -spacing.xs },
    row: { flexDirection: 'row' },
    cell: { width: `${100 / 3}%`, paddingHorizontal: spacing.xs },
    wideCell: { width: `${200 / 3}%` },
    button: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.button },
    outlined: { borderWidth: 1 },
    label: { textAlign: 'center' },
    uppercase: { textTransform: 'uppercase' },
    twoLines: { lineHeight: 23 },
});
