import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
    return (
        <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
            <Icon name={icon} size={18} color={color} />
            <Text variant="caption" color={color} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Touchable style={styles.action} onPress={action.onPress}>
                    <Text variant="label" color={color}>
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
    message: { flex: 1, paddingVertical: 10 },
    action: { alignItems: 'center', justifyContent: 'center' },
});
