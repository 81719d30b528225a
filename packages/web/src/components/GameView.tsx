import type { Schemas } from '@homestand/shared/api/types';
import { useDelayedValue } from '@homestand/shared/react/useDelayedValue';
import type { ClientSocket } from '@homestand/shared/realtime/connection';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { useState, type ReactNode } from 'react';
import { useLiveGame } from '../hooks/useLiveGame';
import { ClipList, PlayClipButton } from '../video/Clips';
import { useClips } from '../video/useClips';
import { VideoPanel } from '../video/VideoPanel';
import { BoxScoreTables } from './BoxScoreTables';
import type { ConnectionProps } from './ConnectionPanel';
import { TabList } from './controls';
import { GameColumns } from './GameColumns';
import { PageFrame } from './PageFrame';
import { PlayList } from './PlayList';
import { Matchup, Scoreboard } from './Scoreboard';
import { VideoPlaceholder } from './VideoPlaceholder';

const TAB_NAMES = ['Plays', 'Box score', 'Clips'] as const;

interface GameViewProps extends ConnectionProps {
    token: string;
    teamName: string;
    game: NonNullable<Schemas['SpectatorView']['game']>;
    socket: ClientSocket;
}

export function GameView({ token, teamName, game, socket, connectionStatus, retry }: GameViewProps): ReactNode {
    const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Plays');
    const [videoDelayMs, setVideoDelayMs] = useState(0);
    const { log: latestLog, viewerCount } = useLiveGame(socket, game.id);
    const log = useDelayedValue(latestLog, videoDelayMs) ?? latestLog;
    const clips = useClips(token, socket, game.id);

    const hasStarted = log !== null && log.state.status !== 'notStarted';
    const scoreboard = hasStarted ? (
        <Scoreboard summary={getScoreboardSummary(log.state)} />
    ) : (
        <Matchup teamName={teamName} {...game} />
    );
    const stage = (
        <>
            <VideoPanel
                token={token}
                game={game}
                socket={socket}
                connectionStatus={connectionStatus}
                scoreboard={scoreboard}
                onDelayChange={setVideoDelayMs}
                placeholder={
                    <VideoPlaceholder
                        game={game}
                        gameStatus={log?.state.status}
                        connectionStatus={connectionStatus}
                        retry={retry}
                    />
                }
            />
            {scoreboard}
        </>
    );
    return (
        <PageFrame viewerCount={connectionStatus === 'connected' ? viewerCount : 0}>
            <title>{`${teamName} ${game.isHome ? 'vs' : 'at'} ${game.opponent} · Homestand`}</title>
            <GameColumns stage={stage}>
                <TabList names={TAB_NAMES} selectedName={tabName} onSelect={setTabName} />
                {log && tabName === 'Plays' && (
                    <PlayList log={log} renderAccessory={({ id }) => <PlayClipButton clips={clips} playId={id} />} />
                )}
                {log && tabName === 'Box score' && <BoxScoreTables state={log.state} />}
                {tabName === 'Clips' && <ClipList clips={clips} />}
            </GameColumns>
        </PageFrame>
    );
}
