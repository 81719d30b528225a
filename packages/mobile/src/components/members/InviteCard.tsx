import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useReplaceJoinCode } from '../../state/members/useMembers';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

/** Renders nothing for a parent, who does not receive the code. */
export function InviteCard(): ReactNode {
    const { name, joinCode } = useTeam();
    const { shareText } = useDeviceServices();
    const { mutate: replaceJoinCode, isPending } = useReplaceJoinCode();
    const confirm = useConfirm();
    const onError = useErrorToast();
    if (!joinCode) return null;

    async function confirmReplacement(): Promise<void> {
        const message = `${joinCode} stops working. Everyone who already joined stays on the team.`;
        if (await confirm({ title: 'Replace the invite code?', message, confirmLabel: 'Replace code' }))
            replaceJoinCode(undefined, { onError });
    }

    const invitation = `Join ${name} on Homestand for our schedule, live scores and photos. Open the app, tap “Join with code” and enter ${joinCode}.`;
    return (
        <LinearGradient colors={[palette.scoreboard, palette.bannerEnd]} end={{ x: 1, y: 1 }} style={styles.card}>
            <View style={styles.codeRow}>
                <View style={styles.codeColumn}>
                    <Text variant="overline" color={palette.mutedOnNavy}>
                        Invite code
                    </Text>
                    <Text variant="score" color={palette.white} selectable maxFontSizeMultiplier={1.2} style={styles.code}>
                        {joinCode}
                    </Text>
                </View>
                <IconButton
                    icon="refresh"
                    label="Replace invite code"
                    color={palette.white}
                    disabled={isPending}
                    onPress={confirmReplacement}
                />
            </View>
            <Button
                variant="accent"
                icon="share-variant"
                label="Share invite"
                onPress={() => shareText(invitation).catch(onError)}
            />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.sm,
        padding: spacing.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: palette.scoreboardBorder,
    },
    codeRow: { flexDirection: 'row', alignItems: 'center' },
    codeColumn: { flex: 1 },
    code: { letterSpacing: 4 },
});
