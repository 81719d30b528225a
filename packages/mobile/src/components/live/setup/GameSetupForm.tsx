import type { Schemas } from '@homestand/shared/api/types';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import type { GameRules } from '@homestand/shared/schemas/gameRules';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import type { PlayEntry } from '@homestand/shared/schemas/playEvent';
import { createStartEntry, setStartingPitcher } from '@homestand/shared/scoring/createStartEntry';
import { formatOrdinal } from '@homestand/shared/scoring/labels';
import type { Side } from '@homestand/shared/scoring/playTypes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { usePitchAvailability } from '../../../state/pitching/usePitchAvailability';
import { useTeam } from '../../../state/teams/TeamContext';
import { Button } from '../../common/Button';
import { RowCard } from '../../common/Card';
import { ChipGroup } from '../../common/Chip';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { ScrollContent } from '../../common/ScrollContent';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { PitchAvailabilityPill } from '../../pitching/PitchAvailabilityPill';
import { describeRules } from '../../rules/describeRules';
import { GameRulesSheet } from '../../rules/GameRulesSheet';
import { formatPlayerLabel } from '../playerLabels';
import { PlayerOption } from '../PlayerOption';
import { FinalScoreSheet } from '../sheets/FinalScoreSheet';
import { StartingPitcherSheet } from './StartingPitcherSheet';

const SIDE_OPTIONS: { value: Side; label: string }[] = [
    { value: 'home', label: 'Home: we field first' },
    { value: 'away', label: 'Away: we bat first' },
];

interface GameSetupFormProps {
    event: Schemas['TeamEvent'];
    roster: Schemas['Player'][];
    lineup: Lineup | undefined;
    teamRules: GameRules;
    onRecord: (entry: PlayEntry) => void;
}

function BattingOrderCard({ gameId, batters }: { gameId: string; batters: Schemas['Player'][] }): ReactNode {
    return (
        <>
            <SectionHeader
                title="Batting order"
                action={{ label: 'Edit lineup', onPress: () => router.push(`/game/${gameId}/lineup`) }}
            />
            {batters.length === 0 ? (
                <Notice
                    tone="neutral"
                    message="No one is in the order, so your batters will be “Batter 1”, “Batter 2” and so on."
                />
            ) : (
                <RowCard>
                    {batters.map((player, index) => (
                        <PlayerOption key={player.id} player={player} status={<Text isMuted>{formatOrdinal(index + 1)}</Text>} />
                    ))}
                </RowCard>
            )}
        </>
    );
}

export function GameSetupForm({ event, roster, lineup, teamRules, onRecord }: GameSetupFormProps): ReactNode {
    const team = useTeam();
    const availabilities = usePitchAvailability(event.id);
    const [ourSide, setOurSide] = useState<Side>(event.homeAway ?? 'home');
    const [changedRules, setChangedRules] = useState<GameRules>();
    const [chosenPitcherId, setChosenPitcherId] = useState<string>();
    const [sheet, setSheet] = useState<'pitcher' | 'rules' | 'finalScore' | null>(null);
    const closeSheet = (): void => setSheet(null);

    const rules = changedRules ?? teamRules;
    const { battingOrder = roster.map(({ id }) => id), bench = [], defense = [] } = lineup ?? {};
    const players = roster.filter(({ id }) => battingOrder.includes(id) || bench.includes(id));
    const pitcher = players.find(({ id }) => id === (chosenPitcherId ?? defense[0]?.P));
    const hasPitcherChoice = !rules.isCoachPitch && players.length > 0;
    const startEntry = createStartEntry({
        rules,
        ourSide,
        ourTeam: {
            name: team.name,
            players,
            battingOrder,
            defensePlan: pitcher ? setStartingPitcher(defense, pitcher.id) : defense,
        },
        opponent: { name: event.opponent ?? 'Opponent' },
    });

    const footer =
        hasPitcherChoice && !pitcher ? (
            <Button variant="accent" label="Choose the starting pitcher" onPress={() => setSheet('pitcher')} />
        ) : (
            <Button variant="accent" label="Start game" onPress={() => onRecord(startEntry)} />
        );
    return (
        <Screen title="Start game" subtitle={formatEventTitle(event)} hasBackButton footer={footer}>
            <ScrollContent>
                <ChipGroup label="Home or away" columnCount={2} options={SIDE_OPTIONS} value={ourSide} onChange={setOurSide} />
                <RowCard>
                    {hasPitcherChoice && (
                        <ListRow
                            icon="baseball"
                            title="Starting pitcher"
                            subtitle={pitcher ? formatPlayerLabel(pitcher) : 'Not chosen yet'}
                            status={pitcher && <PitchAvailabilityPill availability={availabilities.get(pitcher.id)} />}
                            onPress={() => setSheet('pitcher')}
                        />
                    )}
                    <ListRow
                        icon="book-open-outline"
                        title="This game’s rules"
                        subtitle={describeRules(rules)}
                        onPress={() => setSheet('rules')}
                    />
                    <ListRow icon="scoreboard-outline" title="Enter only the final score" onPress={() => setSheet('finalScore')} />
                </RowCard>
                <BattingOrderCard
                    gameId={event.id}
                    batters={battingOrder.flatMap((id) => players.filter((player) => player.id === id))}
                />
            </ScrollContent>
            {sheet === 'pitcher' && (
                <StartingPitcherSheet
                    gameId={event.id}
                    players={players}
                    onPick={(playerId) => {
                        setChosenPitcherId(playerId);
                        closeSheet();
                    }}
                    onClose={closeSheet}
                />
            )}
            {sheet === 'rules' && (
                <GameRulesSheet
                    initialRules={rules}
                    onSave={(gameRules) => {
                        setChangedRules(gameRules);
                        closeSheet();
                    }}
                    onClose={closeSheet}
                />
            )}
            {sheet === 'finalScore' && (
                <FinalScoreSheet
                    teamNames={{ away: startEntry.teams.away.name, home: startEntry.teams.home.name }}
                    onSave={(runs) => {
                        onRecord(startEntry);
                        onRecord({ kind: 'finalScore', ...runs });
                    }}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
}
