import type { Schemas } from '@homestand/shared/api/types';
import { newSeasonInputSchema } from '@homestand/shared/schemas/season';
import { useField } from 'formik';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useToast } from '../../hooks/useToast';
import { usePlayers } from '../../state/roster/usePlayers';
import { useStartSeason } from '../../state/seasons/useSeasons';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { SkeletonForm, SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { SectionHeader } from '../common/SectionHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { formatPlayerLabel } from '../live/playerLabels';
import { SeasonFields } from './SeasonFields';

const DEFAULT_LENGTH_MONTHS = 4;
const PAGE_SIZE = 25;

type Player = Schemas['Player'];

/** The switches that the coach changed, by player id. A player who is added while the form is open has no entry. */
type ReturnOverrides = Record<string, boolean>;

function isReturning({ id, archived }: Player, overrides: ReturnOverrides): boolean {
    return overrides[id] ?? !archived;
}

function ReturningPlayers({ title, hint, players }: { title: string; hint: string; players: Player[] }): ReactNode {
    const [{ value: overrides }, , { setValue }] = useField<ReturnOverrides>('returnOverrides');
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    if (players.length === 0) return null;
    return (
        <>
            <SectionHeader title={title} />
            <Text variant="caption" isMuted>
                {hint}
            </Text>
            <RowCard>
                {players.slice(0, visibleCount).map((player) => (
                    <SwitchRow
                        key={player.id}
                        title={formatPlayerLabel(player)}
                        value={isReturning(player, overrides)}
                        onChange={(value) => setValue({ ...overrides, [player.id]: value })}
                    />
                ))}
            </RowCard>
            {players.length > visibleCount && (
                <Button variant="outline" label="Show more players" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
            )}
        </>
    );
}

function NewSeasonForm({ players }: { players: Player[] }): ReactNode {
    const team = useTeam();
    const startSeason = useStartSeason();
    const showToast = useToast();
    const today = DateTime.now().setZone(team.timeZone);

    async function submitSeason(input: Schemas['NewSeasonInput']): Promise<void> {
        const { name } = await startSeason.mutateAsync(input);
        showToast(`${name} is now the current season.`);
        navigateBack();
    }

    return (
        <Form
            initialValues={{
                name: '',
                startDate: today.toISODate(),
                endDate: today.plus({ months: DEFAULT_LENGTH_MONTHS }).toISODate(),
                returnOverrides: {},
            }}
            schema={newSeasonInputSchema}
            convertValues={({ returnOverrides, ...fields }) => ({
                ...fields,
                returningPlayerIds: players.filter((player) => isReturning(player, returnOverrides)).map(({ id }) => id),
            })}
            errorMessages={{
                DUPLICATE_JERSEY: ({ playerName, otherPlayerName, jersey }) =>
                    `${playerName} and ${otherPlayerName} both wear #${jersey}. Pick one now, and restore the other with a new number.`,
                TOO_MANY_SEASONS: 'This team has as many seasons as it can hold.',
            }}
            onSubmit={submitSeason}
        >
            <FormScreen title="New season" subtitle={team.name} submitLabel="Start season">
                <SeasonFields />
                <ReturningPlayers
                    title="Who’s coming back?"
                    hint={`Anyone you switch off is archived. Their stats and the ${team.seasonName} schedule stay.`}
                    players={players.filter(({ archived }) => !archived)}
                />
                <ReturningPlayers
                    title="Archived players"
                    hint="Switch on anyone who is rejoining the team."
                    players={players.filter(({ archived }) => archived)}
                />
            </FormScreen>
        </Form>
    );
}

export function NewSeasonScreen(): ReactNode {
    const playersQuery = usePlayers();
    if (!useIsStaff()) return <StaffOnlyScreen title="New season" />;
    if (playersQuery.data) return <NewSeasonForm players={playersQuery.data} />;
    return (
        <Screen title="New season" hasBackButton>
            <QueryBoundary
                query={playersQuery}
                skeleton={
                    <>
                        <SkeletonForm fieldCount={2} />
                        <SkeletonRows />
                    </>
                }
            >
                {() => null}
            </QueryBoundary>
        </Screen>
    );
}
