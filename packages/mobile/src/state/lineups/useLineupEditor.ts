import type { Schemas } from '@homestand/shared/api/types';
import { formatList } from '@homestand/shared/format/list';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { movePlayer, type PlayerGroup } from '@homestand/shared/lineup/battingOrder';
import { resizeDefense } from '@homestand/shared/lineup/editDefense';
import { mergeLineups } from '@homestand/shared/lineup/mergeLineups';
import { getBatteryLimits, type Rotation } from '@homestand/shared/lineup/rotation';
import type { TeamAvailability } from '@homestand/shared/pitching/teamAvailability';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import { useState } from 'react';
import { usePitchingHistory } from '../pitching/pitchingQueries';
import { usePitchAvailability } from '../pitching/usePitchAvailability';
import { usePlayers } from '../roster/usePlayers';
import { useTeamRules } from '../rules/useTeamRules';
import { useEvent } from '../schedule/useEvents';
import { useRsvps } from '../schedule/useRsvps';
import { useIsStaff } from '../teams/TeamContext';
import { usePlayingTime, useSavedLineup, type DerivedQuery } from './lineupQueries';
import { useLineup, useSaveLineup } from './useLineup';

type Player = Schemas['Player'];

export interface LineupEditor {
    event: Schemas['TeamEvent'];
    /** `defense` has the innings and positions of the team's rules. */
    lineup: Lineup;
    /** True until a coach saves the lineup or starts the game. */
    isDefault: boolean;
    rotation: Rotation;
    canEdit: boolean;
    hasMandatoryPlay: boolean;
    playersById: ReadonlyMap<string, Player>;
    /** The players in the order or on the bench who answered no. */
    declinedIds: readonly string[];
    /** Empty in coach pitch. */
    availabilities: TeamAvailability;
    getName(playerId: string): string;
    /** With `undoMessage`, the edit can be undone until the next one. */
    editLineup(changes: Partial<Lineup>, undoMessage?: string): void;
    /** A move to `absent` can be undone, because it also empties the players' slots in the defense. */
    movePlayers(playerIds: readonly string[], group: PlayerGroup, index?: number): void;
    undoableEdit: { message: string; undo(): void } | null;
}

interface RecordedEdit {
    message: string;
    before: Lineup;
    after: Lineup;
}

/** Joins a game's lineup with the roster, rules, answers and pitch limits that editing it needs. */
export function useLineupEditor(eventId: string): DerivedQuery<LineupEditor> {
    const eventQuery = useEvent(eventId);
    const lineupQuery = useLineup(eventId);
    const savedVersion = useSavedLineup(eventId).data?.version;
    const playersQuery = usePlayers();
    const rulesQuery = useTeamRules();
    const pitchingQuery = usePitchingHistory();
    const availabilities = usePitchAvailability(eventId);
    const rsvps = useRsvps(eventId).data ?? [];
    const playingTimes = usePlayingTime().data ?? [];
    const saveLineup = useSaveLineup(eventId);
    const canEdit = useIsStaff();
    const [lastEdit, setLastEdit] = useState<RecordedEdit | null>(null);

    const queries = [eventQuery, lineupQuery, playersQuery, rulesQuery, pitchingQuery];
    const status = {
        error: queries.find(({ error }) => error)?.error ?? null,
        refetch: () => queries.map((query) => query.refetch()),
    };
    if (!eventQuery.data || !lineupQuery.data || !playersQuery.data || !rulesQuery.data || !pitchingQuery.data) {
        return { ...status, data: undefined };
    }

    const { innings: inningCount, fielderCount, isCoachPitch } = rulesQuery.data;
    const { battingOrder, bench, absent, defense } = lineupQuery.data;
    const lineup = { battingOrder, bench, absent, defense: resizeDefense(defense, { inningCount, fielderCount }) };
    const playersById = new Map(playersQuery.data.map((player) => [player.id, player]));
    const presentIds = [...battingOrder, ...bench];
    const declinedIds = presentIds.filter((id) => rsvps.some(({ playerId, answer }) => playerId === id && answer === 'no'));
    const players = playersQuery.data
        .filter(({ id }) => presentIds.includes(id) && !declinedIds.includes(id))
        .map(({ id, primaryPos, secondaryPos }) => ({
            id,
            primaryPos,
            secondaryPos,
            seasonBenchInnings: playingTimes.find(({ playerId }) => playerId === id)?.benchInnings ?? 0,
            ...getBatteryLimits(availabilities.get(id)),
        }));

    function editLineup(changes: Partial<Lineup>, undoMessage?: string): void {
        const editedLineup = { ...lineup, ...changes };
        saveLineup(editedLineup);
        setLastEdit(undoMessage ? { message: undoMessage, before: lineup, after: editedLineup } : null);
    }

    function getName(playerId: string): string {
        const player = playersById.get(playerId);
        return player ? formatPlayerName(player) : 'A player';
    }

    function movePlayers(playerIds: readonly string[], group: PlayerGroup, index?: number): void {
        const editedLineup = playerIds.reduce<Lineup>((result, playerId) => movePlayer(result, playerId, group, index), lineup);
        const isRemoval = editedLineup.absent.length > absent.length;
        editLineup(editedLineup, isRemoval ? `Took ${formatList(playerIds.map(getName))} out of this game.` : undefined);
    }

    // Undoing by a merge keeps what another coach has changed since the edit.
    const undoableEdit = lastEdit && {
        message: lastEdit.message,
        undo: () => editLineup(mergeLineups(lastEdit.after, lastEdit.before, lineup).lineup),
    };
    const data: LineupEditor = {
        event: eventQuery.data,
        lineup,
        isDefault: savedVersion === 0 && eventQuery.data.status === 'scheduled',
        rotation: { players, inningCount, fielderCount, isCoachPitch },
        canEdit,
        hasMandatoryPlay: pitchingQuery.data.rules.hasMandatoryPlay,
        playersById,
        declinedIds,
        availabilities: isCoachPitch ? new Map() : availabilities,
        getName,
        editLineup,
        movePlayers,
        undoableEdit,
    };
    return { ...status, data };
}
