import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff } from '../../state/teams/TeamContext';
import { useWatchLinks } from '../../state/watch/useWatchLinks';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { SkeletonWatchLinkCard, WatchLinkCard } from './WatchLinkCard';

const EXPLANATION =
    'Family and friends tap a link to follow the game, with no app or account. They see only first names, last initials and numbers.';

const openNewLink = (): void => router.push('/watch-links/new');

function WatchLinkList(): ReactNode {
    const emptyState = (
        <EmptyState icon="link-variant" title="Bring the family along" message={EXPLANATION}>
            <Button label="Create a link" icon="plus" onPress={openNewLink} />
        </EmptyState>
    );
    return (
        <QueryBoundary query={useWatchLinks()} skeleton={<SkeletonWatchLinkCard />}>
            {(links) => (
                <>
                    <CardList
                        sections={links.map((link) => ({ data: [link] }))}
                        hasFloatingButton={links.length > 0}
                        ListEmptyComponent={emptyState}
                        renderRow={(link) => <WatchLinkCard link={link} />}
                    />
                    {links.length > 0 && <FloatingButton label="Create a link" onPress={openNewLink} />}
                </>
            )}
        </QueryBoundary>
    );
}

export function WatchLinksScreen(): ReactNode {
    const isStaff = useIsStaff();
    return (
        <Screen title="Watch links" subtitle="No app or account needed" hasBackButton>
            {isStaff ? <WatchLinkList /> : <EmptyState icon="link-variant" title="Ask a coach for a link" message={EXPLANATION} />}
        </Screen>
    );
}
