import { useState, type ReactNode } from 'react';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useTeam } from '../../state/teams/TeamContext';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { SeasonSheet } from './SeasonSheet';

interface SeasonPicker {
    season: { id: string; name: string };
    /** Undefined while the team has one season. */
    titleAction: ScreenHeaderProps['titleAction'];
    seasonSheet: ReactNode;
}

/** Lets a screen's title choose a season. `season` follows the current season until another one is selected. */
export function useSeasonPicker(): SeasonPicker {
    const team = useTeam();
    const seasons = useSeasons().data ?? [];
    const [selectedSeasonId, setSelectedSeasonId] = useState<string | null>(null);
    const [isOpen, setIsOpen] = useState(false);
    const season = seasons.find(({ id }) => id === selectedSeasonId) ?? { id: team.seasonId, name: team.seasonName };
    return {
        season,
        titleAction: seasons.length > 1 ? { label: 'Choose season', onPress: () => setIsOpen(true) } : undefined,
        seasonSheet: isOpen && (
            <SeasonSheet
                options={seasons}
                value={season.id}
                onChange={(seasonId) => setSelectedSeasonId(seasonId === team.seasonId ? null : seasonId)}
                onClose={() => setIsOpen(false)}
            />
        ),
    };
}
