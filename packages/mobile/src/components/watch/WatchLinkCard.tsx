import type { Schemas } from '@homestand/shared/api/types';
import { formatDateTime } from '@homestand/shared/format/dateTime';
import { spacing } from '@homestand/shared/theme/tokens';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useTeam } from '../../state/teams/TeamContext';
import { formatShareMessage } from '../../state/watch/useShareWatchLink';
import { useRevokeWatchLink } from '../../state/watch/useWatchLinks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/LoadingState';

export function SkeletonWatchLinkCard(): ReactNode {
    return (
        <Card style={styles.skeleton}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={10} />
            <Skeleton height={48} />
        </Card>
    );
}

export function WatchLinkCard({ link }: { link: Schemas['WatchLink'] }): ReactNode {
    const team = useTeam();
    const { shareText } = useDeviceServices();
    const revokeLink = useRevokeWatchLink();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();
    const title = link.gameTitle ?? 'Every game';

    async function copyLink(): Promise<void> {
        await setStringAsync(link.url);
        showToast('Link copied.');
    }

    async function confirmRevocation(): Promise<void> {
        const message = `Anyone watching with the “${title}” link is cut off right away, and it won’t work again.`;
        if (await confirm({ title: 'Revoke this link?', message, confirmLabel: 'Revoke link', isDestructive: true })) {
            await revokeLink.mutateAsync(link.id).then(() => showToast('Link revoked.'), showError);
        }
    }

    return (
        <View style={styles.card}>
            <ListRow
                icon={link.gameId ? 'baseball' : 'calendar-star'}
                title={title}
                subtitle={`Works until ${formatDateTime(link.expiresAt, team.timeZone)}`}
            />
            <View style={styles.actions}>
                <Button
                    label="Share"
                    style={styles.action}
                    onPress={() => shareText(formatShareMessage(team.name, link)).catch(showError)}
                />
                <Button label="Copy" variant="outline" style={styles.action} onPress={() => copyLink().catch(showError)} />
                <Button
                    label="Revoke"
                    variant="danger"
                    style={styles.action}
                    disabled={revokeLink.isPending}
                    onPress={confirmRevocation}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
    skeleton: { gap: spacing.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
});
