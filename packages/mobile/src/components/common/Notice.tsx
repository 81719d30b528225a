import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getToneColors, MAXIMUM_PINNED_FONT_SCALE, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** About two lines on a small phone. An action beside the message shortens both of them. */
const MAXIMUM_INLINE_LENGTH = 72;
const DEFAULT_ICONS: Record<Tone, IconName> = {
    success: 'check-circle',
    warning: 'alert',
    danger: 'alert-circle',
    neutral: 'information',
};

interface NoticeProps {
    message: string;
    tone?: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'warning', icon = DEFAULT_ICONS[tone], action }: NoticeProps): ReactNode {
    const { backgroundColor, color } = getToneColors(useAppTheme().colors, tone);
    const inlineLength = message.length + 2 * (action?.label.length ?? 0);
    const isActionBelow = useIsLargeText() || inlineLength > MAXIMUM_INLINE_LENGTH;
    return (
        <View
            role={tone === 'danger' ? 'alert' : undefined}
            style={[styles.notice, isActionBelow && styles.wrapped, { backgroundColor }]}
        >
            <Icon name={icon} size={18} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable style={[styles.action, isActionBelow && styles.stackedAction]} onPress={action.onPress}>
                    <Text variant="label" color={color} maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.control,
    },
    wrapped: { flexWrap: 'wrap', rowGap: 0 },
    stackedAction: { width: '100%', alignItems: 'flex-end', marginTop: -spacing.md },
    message: { flex: 1, paddingVertical: 10 },
    action: { alignItems: 'center', justifyContent: 'center' },
});
