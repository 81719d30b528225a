import { formatCount } from '@homestand/shared/format/count';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { countUnsentEvents, type LocalGame } from '@homestand/shared/sync/localGame';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useConfirm } from '../../hooks/useConfirm';
import { getPlayQueue } from '../../state/game/playSession';
import { useAppSelector } from '../../state/store';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';

/** Refusals that a retry alone does not fix. */
const REFUSAL_REASONS: Record<string, string> = {
    NOT_FOUND: 'The game was deleted, or you’re no longer on its team.',
    FORBIDDEN: 'Only coaches can score. Ask the head coach to make you an assistant.',
    NOT_A_GAME: 'The event is no longer a game. Change it back to a game on the schedule.',
    PLAY_REFUSED: 'Update Homestand on this phone.',
    INVALID_INPUT: 'Update Homestand on this phone.',
};

function isQueueStalled(game: LocalGame): boolean {
    return countUnsentEvents(game) > 0 && (game.failureCode !== null || game.divergedLog !== null);
}

function GameNotice({ game }: { game: LocalGame }): ReactNode {
    const confirm = useConfirm();
    const isSelectedTeam = useTeam().id === game.teamId;
    const { status, teamNames } = getScoreboardSummary(game.log.state);
    const gameName = status === 'notStarted' ? 'a game whose start you undid' : `${teamNames.away} at ${teamNames.home}`;
    const plays = `${formatCount(countUnsentEvents(game), 'play')} from ${gameName}`;
    const refusalReason = REFUSAL_REASONS[game.failureCode ?? ''];

    async function discardQueue(): Promise<void> {
        const message = `${plays} will be gone for good. No other phone has a copy.`;
        const isConfirmed = await confirm({
            title: 'Delete unsent plays?',
            message,
            confirmLabel: 'Delete plays',
            isDestructive: true,
        });
        if (isConfirmed) await getPlayQueue().discardQueue(game);
    }

    if (refusalReason) {
        return (
            <Notice
                tone="danger"
                message={`${plays} can’t be sent. ${refusalReason}`}
                action={{ label: 'Delete plays', onPress: discardQueue }}
            />
        );
    }
    if (game.divergedLog || game.otherScorer) {
        const action = isSelectedTeam ? { label: 'Review', onPress: () => router.push(`/game/${game.gameId}/score`) } : undefined;
        return <Notice message={`${plays} can’t be sent yet, because another phone also scored this game.`} action={action} />;
    }
    return (
        <Notice
            tone="neutral"
            icon="cloud-upload-outline"
            message={`Saved on this phone: ${plays}. Open Homestand with a signal to send.`}
        />
    );
}

/** One notice for each game, of any team, whose queue is not getting through. */
export function UnsentPlaysNotice(): ReactNode {
    const games = useAppSelector((state) => Object.values(state.game.games).filter(isQueueStalled), shallowEqual);
    return games.map((game) => <GameNotice key={game.gameId} game={game} />);
}
