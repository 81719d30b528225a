import type { Schemas } from '@homestand/shared/api/types';
import { formatInstant } from '@homestand/shared/format/dateTime';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useSeasons, useSetCurrentSeason } from '../../state/seasons/useSeasons';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/LoadingState';
import { Pill } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';

type Season = Schemas['Season'];

/** A date without a time parses as midnight UTC. */
function formatSeasonDates({ startDate, endDate }: Season): string {
    return [startDate, endDate]
        .map((date) => formatInstant(date, 'UTC', { month: 'short', day: 'numeric', year: 'numeric' }))
        .join(' – ');
}

function openStats({ id }: Season): void {
    router.dismissTo({ pathname: '/stats', params: { season: id } });
}

export function SeasonsScreen(): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const seasonsQuery = useSeasons();
    const setCurrentSeason = useSetCurrentSeason();
    const confirm = useConfirm();
    const showError = useErrorToast();
    const [openSeason, setOpenSeason] = useState<Season | null>(null);

    async function switchSeason({ id, name }: Season): Promise<void> {
        const message = `Everyone will see the schedule, games and stats of ${name}, and new events will go there. The roster stays as it is.`;
        if (await confirm({ title: `Switch to ${name}?`, message, confirmLabel: 'Switch season' }))
            setCurrentSeason.mutate(id, { onError: showError });
    }

    function renderActions(season: Season): ReactNode {
        const runAction = (action: (season: Season) => unknown) => (): void => {
            setOpenSeason(null);
            action(season);
        };
        return (
            <View>
                <ListRow icon="chart-box-outline" title="See stats" onPress={runAction(openStats)} />
                <ListRow
                    icon="pencil-outline"
                    title="Edit name and dates"
                    onPress={runAction(({ id }) => router.push(`/seasons/${id}`))}
                />
                {!season.isCurrent && (
                    <ListRow icon="swap-horizontal" title="Make this the current season" onPress={runAction(switchSeason)} />
                )}
            </View>
        );
    }

    return (
        <Screen
            hasBackButton
            title="Seasons"
            subtitle={team.name}
            footer={
                isStaff && (
                    <Button variant="accent" icon="plus" label="Start a new season" onPress={() => router.push('/seasons/new')} />
                )
            }
        >
            <QueryBoundary query={seasonsQuery} skeleton={<Skeleton height={124} />}>
                {(seasons) => (
                    <CardList
                        sections={[{ data: seasons }]}
                        renderRow={(season) => (
                            <ListRow
                                title={season.name}
                                subtitle={formatSeasonDates(season)}
                                status={season.isCurrent ? <Pill tone="success" label="Current" /> : undefined}
                                onPress={() => (isStaff ? setOpenSeason(season) : openStats(season))}
                            />
                        )}
                    />
                )}
            </QueryBoundary>
            {openSeason && (
                <Sheet title={openSeason.name} onClose={() => setOpenSeason(null)}>
                    {renderActions(openSeason)}
                </Sheet>
            )}
        </Screen>
    );
}
