import { describeLastPlay } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAXIMUM_FONT_SCALE = 1.2;

interface LastPlayStripProps {
    log: GameLog;
    onAdjust: (playId: string) => void;
    onUndo: () => void;
}

export function LastPlayStrip({ log, onAdjust, onUndo }: LastPlayStripProps): ReactNode {
    const { colors } = useAppTheme();
    const roster = usePlayers().data;
    const { lastPlay } = log.state;
    return (
        <View style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.border }]}>
            <Text
                variant="caption"
                role="log"
                aria-live="polite"
                numberOfLines={3}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                style={styles.sentence}
            >
                {describeLastPlay(log.state, roster)}
            </Text>
            {lastPlay && lastPlay.entry.kind !== 'start' && (
                <Touchable style={styles.action} onPress={() => onAdjust(lastPlay.id)}>
                    <Text variant="label" color={colors.link} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                        Adjust
                    </Text>
                </Touchable>
            )}
            <Touchable style={[styles.action, { backgroundColor: colors.neutralBackground }]} onPress={onUndo}>
                <Icon name="undo" size={18} color={colors.neutralText} />
                <Text variant="label" color={colors.neutralText} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                    Undo
                </Text>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.md,
        paddingRight: 5,
        borderWidth: 1,
        borderRadius: radius.button,
    },
    sentence: { flex: 1, lineHeight: 17 },
    action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 10, borderRadius: radius.control },
});
