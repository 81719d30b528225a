import { mdiCalendarBlank, mdiLinkOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { useWatchLink } from '../hooks/useWatchLink';
import { ConnectionPanel, isInterrupted } from './ConnectionPanel';
import { GameSkeleton } from './GameColumns';
import { GameView } from './GameView';
import { PageFrame } from './PageFrame';
import { StatusPanel } from './StatusPanel';

export function SpectatorPage({ token }: { token: string }): ReactNode {
    const { view, ...connection } = useWatchLink(token);
    const isExpired = connection.connectionStatus === 'refused';
    if (view?.game && !isExpired) return <GameView key={view.game.id} {...view} {...connection} game={view.game} token={token} />;

    function renderStatus(): ReactNode {
        if (isExpired)
            return (
                <StatusPanel iconPath={mdiLinkOff} title="Link expired" message="Ask the team for a new link to keep watching." />
            );
        if (isInterrupted(connection.connectionStatus)) return <ConnectionPanel {...connection} />;
        if (!view) return <GameSkeleton />;
        const message = `Keep this link. It will show the next ${view.teamName} game.`;
        return <StatusPanel iconPath={mdiCalendarBlank} title="No game scheduled" message={message} />;
    }
    return <PageFrame>{renderStatus()}</PageFrame>;
}
