import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAXIMUM_TITLE_FONT_SCALE, useAppTheme } from '../../styles/theme';
import { FieldDiagram } from './FieldDiagram';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
    title: string;
    message: string;
    /** Without an icon, the field is drawn. */
    icon?: IconName;
}

function Illustration({ icon }: Pick<EmptyStateProps, 'icon'>): ReactNode {
    const { colors } = useAppTheme();
    if (!icon) return <FieldDiagram width={200} />;
    return (
        <View style={[styles.iconCircle, { backgroundColor: colors.neutralBackground }]}>
            <Icon name={icon} size={40} color={colors.neutralText} />
        </View>
    );
}

/** Says what to do next. The children are its buttons. At a large text size it drops the picture and may scroll. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
    const isLargeText = useIsLargeText();
    return (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
            {!isLargeText && <Illustration icon={icon} />}
            <Text
                variant="title"
                role="heading"
                maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}
                style={[styles.centered, styles.title]}
            >
                {title}
            </Text>
            <Text isMuted style={styles.centered}>
                {message}
            </Text>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 358,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.lg,
    },
    iconCircle: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
    title: { marginTop: spacing.md },
    centered: { textAlign: 'center' },
    actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
