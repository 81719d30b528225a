import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGameSchedule, type GameSchedule } from '../../state/game/useGameSchedule';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { useSeasonPicker } from '../seasons/useSeasonPicker';
import { GameRow } from './GameRow';
import { LiveBanner } from './LiveBanner';

/** Later games are listed after the results, so that a full schedule does not push the results out of view. */
const NEXT_GAME_COUNT = 2;

const openNewGame = (): void => router.push('/event/new?type=game');

function GameList({ live, upcoming, past, isCurrentSeason }: GameSchedule & { isCurrentSeason: boolean }): ReactNode {
    const canAddGame = useIsStaff() && isCurrentSeason;
    if (live.length + upcoming.length + past.length === 0) {
        if (!isCurrentSeason)
            return <EmptyState title="No games that season" message="Tap Games at the top to pick another season." />;
        const message = canAddGame
            ? 'Add a game, then score it pitch by pitch. It works without a signal.'
            : 'Live scores and box scores show up here.';
        return (
            <ScrollContent>
                <EmptyState title="No games yet" message={message}>
                    {canAddGame && <Button label="New game" icon="plus" onPress={openNewGame} />}
                </EmptyState>
            </ScrollContent>
        );
    }
    const banners = live.map((liveGame) => (
        <View key={liveGame.id} style={styles.banner}>
            <LiveBanner {...liveGame} />
        </View>
    ));
    return (
        <>
            <CardList
                ListHeaderComponent={<>{banners}</>}
                sections={[
                    { title: 'Next', data: upcoming.slice(0, NEXT_GAME_COUNT) },
                    { title: 'Results', data: past },
                    { title: 'Later', data: upcoming.slice(NEXT_GAME_COUNT) },
                ]}
                hasFloatingButton={canAddGame}
                renderRow={(scheduledGame) => <GameRow {...scheduledGame} />}
            />
            {canAddGame && <FloatingButton label="New game" onPress={openNewGame} />}
        </>
    );
}

export function GamesScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const { season, titleAction, seasonSheet } = useSeasonPicker();
    return (
        <Screen
            title="Games"
            subtitle={`${team.name} · ${season.name}`}
            titleAction={titleAction}
            headerRight={
                isStaff && <HeaderButton icon="link-variant" label="Watch links" onPress={() => router.push('/watch-links')} />
            }
        >
            <QueryBoundary query={useGameSchedule(season.id)}>
                {(schedule) => <GameList {...schedule} isCurrentSeason={season.id === team.seasonId} />}
            </QueryBoundary>
            {seasonSheet}
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
});
