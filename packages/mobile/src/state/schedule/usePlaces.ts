import type { Schemas } from '@homestand/shared/api/types';
import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Position } from '../../services/device/location';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';
import { resolveTownPin } from './townPin';

const SEARCH_DEBOUNCE_MS = 200;
const SEARCH_CACHE_TIME_MS = 60_000;

/** About a kilometre, which is enough to rank places and keeps the user's exact position on the phone. */
function roundCoordinate(degrees: number): number {
    return Number(degrees.toFixed(2));
}

/** Searches once typing pauses, and keeps the previous results meanwhile. Empty `text` lists the saved locations. */
export function usePlaceSearch(text: string, position?: Position | null): UseQueryResult<Schemas['Place'][]> {
    const [debouncedText, setDebouncedText] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text]);

    const query = {
        text: debouncedText,
        ...(position && { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) }),
    };
    return useTeamQuery(
        ['places', query],
        (api, teamId) => api.GET('/teams/{teamId}/places', { params: { path: { teamId }, query } }),
        {
            placeholderData: keepPreviousData,
            gcTime: SEARCH_CACHE_TIME_MS,
            meta: { isPersisted: false },
        }
    );
}

export function useSaveLocation(): UseMutationResult<Schemas['Place'], Error, Schemas['Location']> {
    return useTeamMutation(async (api, teamId, location: Schemas['Location']) =>
        api.POST('/teams/{teamId}/locations', { params: { path: { teamId } }, body: await resolveTownPin(api, teamId, location) })
    );
}

export function useDeleteSavedLocation(): UseMutationResult<unknown, Error, string> {
    return useTeamMutation((api, teamId, locationId: string) =>
        api.DELETE('/teams/{teamId}/locations/{locationId}', { params: { path: { teamId, locationId } } })
    );
}
