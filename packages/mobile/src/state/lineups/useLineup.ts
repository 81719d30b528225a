import { isUpcomingGame, reconcileLineup } from '@homestand/shared/lineup/battingOrder';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { usePlayers } from '../roster/usePlayers';
import { useEvent } from '../schedule/useEvents';
import { useTeam } from '../teams/TeamContext';
import { getLineupDraftState, setLineupDraft, useLineupDraftState } from './lineupDrafts';
import { useSavedLineup, type DerivedQuery } from './lineupQueries';

/** A game's lineup with this device's unsent edits. It works offline for the next games. */
export function useLineup(eventId: string): DerivedQuery<Lineup> {
    const { data: savedLineup, error, refetch } = useSavedLineup(eventId);
    const { userId, drafts } = useLineupDraftState();
    const draftLineup = drafts[eventId]?.lineup;
    const players = usePlayers().data;
    const event = useEvent(eventId).data;
    const nowMs = useNow();
    const isUpcoming = event !== undefined && isUpcomingGame(event, new Date(nowMs));

    const data = useMemo(() => {
        if (userId === null) return undefined;
        if (!draftLineup || !players || !isUpcoming) return draftLineup ?? savedLineup;
        const activePlayerIds = players.filter(({ archived }) => !archived).map(({ id }) => id);
        return reconcileLineup(draftLineup, activePlayerIds);
    }, [userId, draftLineup, savedLineup, players, isUpcoming]);
    return { data, error, refetch };
}

/** Returns a function that stores an edited lineup on the device. `useLineupSync` sends it. */
export function useSaveLineup(eventId: string): (lineup: Lineup) => void {
    const teamId = useTeam().id;
    const savedLineup = useSavedLineup(eventId).data;
    return ({ battingOrder, bench, absent, defense }) => {
        const draft =
            getLineupDraftState().drafts[eventId] ??
            (savedLineup && { id: randomUUID(), teamId, base: savedLineup, conflicts: [] });
        if (draft) setLineupDraft(eventId, { ...draft, lineup: { battingOrder, bench, absent, defense }, isRefused: false });
    };
}
