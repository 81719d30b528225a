import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';

/** The frame of the signed-out screens. */
export function AuthScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors.background }]}>
            <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled" bounces={false}>
                <LinearGradient
                    colors={[palette.scoreboard, palette.bannerEnd]}
                    style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
                >
                    <View style={styles.wordmark}>
                        <Logo size={36} />
                        <Text variant="score" color={palette.white} maxFontSizeMultiplier={1.2}>
                            HOMESTAND
                        </Text>
                    </View>
                    <Text color={palette.chalk} maxFontSizeMultiplier={1.4}>
                        Your team, every pitch.
                    </Text>
                </LinearGradient>
                <View style={[styles.panel, { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.lg }]}>
                    <View style={styles.form}>
                        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                            {title}
                        </Text>
                        {children}
                    </View>
                </View>
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 48 },
    panel: { marginTop: -radius.sheet, padding: spacing.xl, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.md },
});
