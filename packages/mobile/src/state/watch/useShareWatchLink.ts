import { readData } from '@homestand/shared/api/client';
import { useErrorToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';

export interface SharedLink {
    gameTitle: string | null;
    url: string;
}

export function formatShareMessage(teamName: string, { gameTitle, url }: SharedLink): string {
    return `Watch ${teamName} ${gameTitle ?? 'games'} live. No app or account needed: ${url}`;
}

/** Returns a function that opens the share sheet with the game's watch link, creating the link if there is none. */
export function useShareWatchLink(gameId: string): () => Promise<void> {
    const api = useApi();
    const team = useTeam();
    const { shareText } = useDeviceServices();
    const showError = useErrorToast();
    const path = { teamId: team.id, gameId };
    return () =>
        readData(api.PUT('/teams/{teamId}/games/{gameId}/watch-link', { params: { path } }))
            .then((link) => shareText(formatShareMessage(team.name, link)))
            .catch(showError);
}
