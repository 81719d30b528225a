import type { Schemas } from '@homestand/shared/api/types';
import { formatDate, formatDateTime } from '@homestand/shared/format/dateTime';
import { spacing } from '@homestand/shared/theme/tokens';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useSession } from '../../state/session/SessionProvider';
import { useTeam } from '../../state/teams/TeamContext';
import { formatShareMessage, type SharedLink } from '../../state/watch/useShareWatchLink';
import { useRevokeWatchLink } from '../../state/watch/useWatchLinks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/LoadingState';

/** A team link lasts for whole days. `expiresAt` is exclusive, so at midnight the last day is the one before. */
function describeExpiry({ gameId, expiresAt }: Schemas['WatchLink'], timeZone: string): string {
    if (gameId) return `Works until ${formatDateTime(expiresAt, timeZone)}`;
    return `Works through ${formatDate(new Date(Date.parse(expiresAt) - 1).toISOString(), timeZone)}`;
}

export function SkeletonWatchLinkCard(): ReactNode {
    return (
        <Card style={styles.skeleton}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={10} />
            <Skeleton height={48} />
        </Card>
    );
}

function ShareButtons({ gameTitle, url }: SharedLink): ReactNode {
    const teamName = useTeam().name;
    const { shareText } = useDeviceServices();
    const showToast = useToast();
    const showError = useErrorToast();
    const shareLink = (): Promise<void> => shareText(formatShareMessage(teamName, { gameTitle, url })).catch(showError);
    const copyLink = (): Promise<void> => setStringAsync(url).then(() => showToast('Link copied.'), showError);
    return (
        <>
            <Button label="Share" style={styles.action} onPress={shareLink} />
            <Button label="Copy" variant="outline" style={styles.action} onPress={copyLink} />
        </>
    );
}

/** Only a link's creator can share it. Any coach or assistant can revoke it. */
export function WatchLinkCard({ link }: { link: Schemas['WatchLink'] }): ReactNode {
    const { timeZone } = useTeam();
    const { user } = useSession();
    const revokeLink = useRevokeWatchLink();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();
    const title = link.gameTitle ?? 'Every game';
    const expiryText = describeExpiry(link, timeZone);
    const isSharedByOther = link.creatorId !== user.id;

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
                subtitle={isSharedByOther ? `Shared by ${link.creatorName}\n${expiryText}` : expiryText}
            />
            <View style={styles.actions}>
                {link.url && <ShareButtons gameTitle={link.gameTitle} url={link.url} />}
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
