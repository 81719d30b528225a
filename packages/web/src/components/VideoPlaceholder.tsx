import styled from '@emotion/styled';
import type { Schemas } from '@homestand/shared/api/types';
import { formatInstant } from '@homestand/shared/format/dateTime';
import type { GameStatus } from '@homestand/shared/scoring/playTypes';
import { palette } from '@homestand/shared/theme/tokens';
import { mdiCalendarRemove, mdiFlagCheckered, mdiVideoOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { ConnectionPanel, isInterrupted, type ConnectionProps } from './ConnectionPanel';
import { StatusPanel } from './StatusPanel';

const START_FORMAT = {
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
} as const;

interface VideoPlaceholderProps extends ConnectionProps {
    game: NonNullable<Schemas['SpectatorView']['game']>;
    gameStatus: GameStatus | undefined;
}

function renderStatus({ game, gameStatus, ...connection }: VideoPlaceholderProps): ReactNode {
    if (isInterrupted(connection.connectionStatus)) return <ConnectionPanel {...connection} />;
    if (game.isCancelled)
        return <StatusPanel iconPath={mdiCalendarRemove} title="Game cancelled" message="Check with the team for a new date." />;
    if (gameStatus === 'final')
        return (
            <StatusPanel
                iconPath={mdiFlagCheckered}
                title="Stream offline"
                message="That’s the game. Thanks for cheering them on."
            />
        );

    // Relatives often watch from another time zone, so the start is shown in theirs.
    const start = formatInstant(game.start, Intl.DateTimeFormat().resolvedOptions().timeZone, START_FORMAT);
    const message = gameStatus === 'notStarted' ? `First pitch is ${start}.` : 'Video shows up here when the team goes live.';
    return <StatusPanel iconPath={mdiVideoOff} title="Stream offline" message={message} />;
}

/** Stands where the video would be, and says why there is none. */
export function VideoPlaceholder(props: VideoPlaceholderProps): ReactNode {
    return <Frame>{renderStatus(props)}</Frame>;
}

const Frame = styled.div({
    display: 'grid',
    gridTemplateColumns: '100%',
    aspectRatio: '16 / 9',
    background: `linear-gradient(135deg, ${palette.navy}, ${palette.bannerEnd})`,
});
