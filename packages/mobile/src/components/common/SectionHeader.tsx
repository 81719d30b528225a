import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
    title: string;
    action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={styles.header}>
            <Text variant="overline" role="heading" isMuted style={styles.title}>
                {title}
            </Text>
            {action && (
                <Touchable style={styles.action} onPress={action.onPress}>
                    <Text variant="label" color={colors.link}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs, marginBottom: -spacing.xs },
    title: { flex: 1 },
    action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.md },
});
