import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** A pill or a short value. It replaces the chevron, and moves under the text at a large text size. */
    status?: ReactNode;
    /** Replaces the chevron of a pressable row. */
    trailing?: ReactNode;
    isDestructive?: boolean;
    onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, status, trailing, isDestructive, onPress }: ListRowProps): ReactNode {
    const { colors } = useAppTheme();
    const color = isDestructive ? colors.dangerText : undefined;
    const isLargeText = useIsLargeText();
    const hasChevron = onPress !== undefined && status === undefined && trailing === undefined;
    const content = (
        <>
            {icon && <Icon name={icon} color={color} />}
            {leading}
            <View style={styles.text}>
                <Text variant="bodyStrong" color={color}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" isMuted>
                        {subtitle}
                    </Text>
                ) : null}
                {isLargeText && <View style={styles.stackedStatus}>{status}</View>}
            </View>
            {!isLargeText && status}
            {hasChevron ? <Icon name="chevron-right" /> : trailing}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable style={styles.row} onPress={onPress}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    text: { flex: 1 },
    stackedStatus: { alignItems: 'flex-start' },
});
