import { radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';

function getInitials(displayName: string): string {
    const initials = displayName.split(/\s+/).map((word) => Array.from(word)[0]);
    return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ displayName }: { displayName: string }): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.neutralBackground }]}>
            <Text variant="label" color={colors.neutralText} allowFontScaling={false}>
                {getInitials(displayName)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
