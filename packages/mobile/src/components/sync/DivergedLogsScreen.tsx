import { formatTime } from '@homestand/shared/format/dateTime';
import { describeLastPlay } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { countPlays } from '@homestand/shared/sync/summarizeGame';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { selectLocalGame } from '../../state/game/gameSlice';
import { getPlayQueue } from '../../state/game/playSession';
import { useGameKey } from '../../state/game/useGameKey';
import { useAppSelector } from '../../state/store';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { VersionCard } from './VersionCard';

type Source = 'device' | 'server';

export function DivergedLogsScreen({ gameId }: { gameId: string }): ReactNode {
    const key = useGameKey(gameId);
    const { timeZone } = useTeam();
    const showToast = useToast();
    const game = useAppSelector((state) => selectLocalGame(state, gameId));
    const choice = useMutation({
        mutationFn: (source: Source) =>
            source === 'device' ? getPlayQueue().keepDeviceLog(key) : getPlayQueue().keepServerLog(key),
        onSuccess: () => showToast('Done. You can switch versions on the game’s screen.'),
        onError: useErrorToast(),
    });
    if (!game?.divergedLog) return null;

    const otherName = game.otherScorer?.name;
    const versions: { source: Source; title: string; buttonLabel: string; log: GameLog }[] = [
        { source: 'device', title: 'On this phone', buttonLabel: 'Keep this phone’s version', log: game.log },
        {
            source: 'server',
            title: otherName ? `Scored by ${otherName}` : 'On the other phone',
            buttonLabel: 'Keep the other version',
            log: game.divergedLog,
        },
    ];
    return (
        <Screen title="Two versions" hasBackButton>
            <ScrollContent isRefreshable={false}>
                <Text isMuted maxFontSizeMultiplier={1.4}>
                    Two phones scored this game at the same time. Choose the one that counts. The other stays saved, so you can
                    switch later.
                </Text>
                {versions.map(({ source, title, buttonLabel, log }) => (
                    <VersionCard
                        key={source}
                        title={title}
                        summary={getScoreboardSummary(log.state)}
                        playCount={countPlays(log)}
                        detail={
                            log.state.lastPlay
                                ? `Last play, ${formatTime(log.state.lastPlay.ts, timeZone)}: ${describeLastPlay(log.state)}`
                                : 'The game was started, and then the start was undone.'
                        }
                    >
                        <Button
                            label={buttonLabel}
                            disabled={choice.isPending}
                            isLoading={choice.isPending && choice.variables === source}
                            onPress={() => choice.mutate(source)}
                        />
                    </VersionCard>
                ))}
            </ScrollContent>
        </Screen>
    );
}
