import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useCalendarFeed, useCreateCalendarFeed, useRevokeCalendarFeed } from '../../state/schedule/useCalendarFeed';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

function SubscriptionOptions({ url }: { url: string }): ReactNode {
    const team = useTeam();
    const confirm = useConfirm();
    const showToast = useToast();
    const onError = useErrorToast();
    const revokeFeed = useRevokeCalendarFeed();
    const webcalUrl = url.replace(/^https?:/, 'webcal:');
    const googleUrl = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`;
    const outlookUrl = `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}&name=${encodeURIComponent(team.name)}`;

    function openCalendar(calendarUrl: string): void {
        Linking.openURL(calendarUrl).catch(() => showToast('That calendar isn’t on this phone. Copy the link instead.'));
    }

    async function confirmRevocation(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Turn off your link?',
            message: `Every calendar that uses it stops getting the ${team.name} schedule. You can make a new link afterward.`,
            confirmLabel: 'Turn off',
            isDestructive: true,
        });
        if (isConfirmed) revokeFeed.mutate(undefined, { onError });
    }

    return (
        <>
            <RowCard>
                <ListRow icon="apple" title="Apple Calendar" onPress={() => openCalendar(webcalUrl)} />
                <ListRow icon="google" title="Google Calendar" onPress={() => openCalendar(googleUrl)} />
                <ListRow icon="microsoft-outlook" title="Outlook" onPress={() => openCalendar(outlookUrl)} />
                <ListRow
                    icon="content-copy"
                    title="Copy link"
                    trailing={null}
                    onPress={() => Clipboard.setStringAsync(url).then(() => showToast('Link copied.'), onError)}
                />
            </RowCard>
            <Button variant="danger" label="Turn off my link" isLoading={revokeFeed.isPending} onPress={confirmRevocation} />
        </>
    );
}

export function CalendarFeedSheet({ onClose }: { onClose: () => void }): ReactNode {
    const feedQuery = useCalendarFeed();
    const createFeed = useCreateCalendarFeed();
    const onError = useErrorToast();
    return (
        <Sheet title="Add to your calendar" onClose={onClose}>
            <Text variant="caption" isMuted>
                Games and practices appear in your own calendar and stay up to date. Anyone with your link can see where the team
                will be, so keep it in the family.
            </Text>
            <QueryBoundary query={feedQuery} skeleton={<SkeletonRows rowCount={1} />}>
                {({ url }) =>
                    url ? (
                        <SubscriptionOptions url={url} />
                    ) : (
                        <Button
                            variant="accent"
                            label="Get my calendar link"
                            isLoading={createFeed.isPending}
                            onPress={() => createFeed.mutate(undefined, { onError })}
                        />
                    )
                }
            </QueryBoundary>
        </Sheet>
    );
}
