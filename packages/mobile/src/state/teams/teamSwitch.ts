import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useOpenTeam, useTeams } from './useTeams';

/** A deep link can supply `path`, and the router would open anything else in a browser. */
const APP_PATH_PATTERN = /^\/\w/;

/**
 * Opens `path` in another team by way of the team picker. The selection changes only after the current team's screens have
 * closed, so a form whose discard guard blocks the navigation still saves to its own team.
 */
export function requestTeamSwitch(teamId: string, path: string): void {
    router.replace({ pathname: '/teams', params: { teamId, path } });
}

/** Completes `requestTeamSwitch`. The team picker calls it. */
export function useRequestedTeamSwitch(): void {
    const { teamId, path = '' } = useLocalSearchParams<{ teamId?: string; path?: string }>();
    const team = useTeams().data?.find(({ id }) => id === teamId);
    const openTeam = useOpenTeam();
    const openRequestedTeam = useEffectEvent(() => team && openTeam(team, APP_PATH_PATTERN.test(path) ? path : undefined));
    useEffect(() => void openRequestedTeam(), [team?.id]);
}
