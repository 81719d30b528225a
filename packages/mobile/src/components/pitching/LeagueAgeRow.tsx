import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useSetLeagueAge } from '../../state/pitching/pitchingQueries';
import { ChipGroup } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const AGES = [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18];
const AGE_OPTIONS = [{ value: null, label: 'Automatic' }, ...AGES.map((age) => ({ value: age, label: String(age) }))];

interface LeagueAgeRowProps {
    playerId: string;
    leagueAge: number;
    isLeagueAgeSet: boolean;
}

export function LeagueAgeRow({ playerId, leagueAge, isLeagueAgeSet }: LeagueAgeRowProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const setLeagueAge = useSetLeagueAge(playerId);
    const showError = useErrorToast();

    function saveAge(age: number | null): void {
        setIsOpen(false);
        setLeagueAge.mutate(age, { onError: showError });
    }

    return (
        <>
            <ListRow
                icon="cake-variant-outline"
                title={`League age ${leagueAge}`}
                subtitle={isLeagueAgeSet ? 'Set by a coach' : 'Automatic'}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title="League age" onClose={() => setIsOpen(false)}>
                    <Text isMuted>
                        League age decides the pitch limit. Automatic uses the younger of the two ages that a birth year allows, or
                        the team’s age group.
                    </Text>
                    <ChipGroup
                        label="League age"
                        options={AGE_OPTIONS}
                        value={isLeagueAgeSet ? leagueAge : null}
                        onChange={saveAge}
                    />
                </Sheet>
            )}
        </>
    );
}
