import { formatPlayerName } from '@homestand/shared/format/playerName';
import { describeAvailability } from '@homestand/shared/pitching/describeAvailability';
import type { Participant } from '@homestand/shared/schemas/playEvent';
import { findTeamPlayer } from '@homestand/shared/scoring/gameQueries';
import { createChangePitcherEntry } from '@homestand/shared/scoring/offers';
import { createPlaceholder, isPlaceholderId } from '@homestand/shared/scoring/participants';
import type { Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../../hooks/useConfirm';
import { useGameLog } from '../../../state/game/useGameLog';
import { usePitchAvailability } from '../../../state/pitching/usePitchAvailability';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Sheet } from '../../common/Sheet';
import { PitchAvailabilityPill } from '../../pitching/PitchAvailabilityPill';
import { getPlayerName } from '../playerLabels';
import { PlayerOption } from '../PlayerOption';
import { EditPlayerSheet } from './EditPlayerSheet';
import { PitchCountSheet } from './PitchCountSheet';
import { describePlayerRole, useCandidates } from './PlayerPickerSheet';
import type { SheetProps } from './useSheetHost';

export function PitcherSheet({ gameId, state, side, recordEntry, openSheet, closeSheet }: SheetProps & { side: Side }): ReactNode {
    const confirm = useConfirm();
    const availabilities = usePitchAvailability(gameId, useGameLog(gameId).log);
    const team = state.teams[side];
    const pitcher = findTeamPlayer(team, team.defense.P);
    const pitcherName = getPlayerName(state, team.defense.P);
    const candidates = useCandidates(team).filter(({ id }) => id !== team.defense.P && !findTeamPlayer(team, id)?.hasLeft);

    async function changePitcher(player: Participant): Promise<void> {
        const availability = availabilities.get(player.id);
        const isConfirmed = await confirm({
            title: `Bring in ${formatPlayerName(player)}?`,
            message: `Takes over from ${pitcherName} with the next pitch. ${availability ? describeAvailability(availability) : ''}`,
            confirmLabel: 'Change pitcher',
        });
        if (isConfirmed) recordEntry(createChangePitcherEntry(side, player));
    }

    const newPitcherRow = (
        <ListRow
            icon="account-plus-outline"
            title="Someone not listed"
            subtitle="You can add a name or number later."
            onPress={() => changePitcher(createPlaceholder(team, 'Pitcher'))}
        />
    );
    return (
        <Sheet title={`${pitcherName} is pitching`} onClose={closeSheet}>
            <View>
                {pitcher && isPlaceholderId(pitcher.id) && (
                    <ListRow
                        icon="pencil-outline"
                        title="Name this pitcher"
                        onPress={() => openSheet(EditPlayerSheet, { side, player: pitcher })}
                    />
                )}
                <ListRow icon="counter" title="Fix the pitch count" onPress={() => openSheet(PitchCountSheet, {})} />
            </View>
            <SectionHeader title="Change pitcher" />
            <View>
                {!team.isOurs && newPitcherRow}
                {candidates.map((player) => (
                    <PlayerOption
                        key={player.id}
                        player={player}
                        subtitle={describePlayerRole(team, player.id)}
                        status={<PitchAvailabilityPill availability={availabilities.get(player.id)} />}
                        onPress={() => changePitcher(player)}
                    />
                ))}
                {team.isOurs && newPitcherRow}
            </View>
        </Sheet>
    );
}
