import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface SeasonSheetProps {
    options: { id: string; name: string }[];
    value: string;
    onChange: (value: string) => void;
    onClose: () => void;
}

export function SeasonSheet({ options, value, onChange, onClose }: SeasonSheetProps): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();

    function selectSeason(seasonId: string): void {
        onClose();
        onChange(seasonId);
    }

    function openSeasons(): void {
        onClose();
        router.push('/seasons');
    }

    return (
        <Sheet title="Season" onClose={onClose}>
            <View role="radiogroup" aria-label="Season">
                {options.map(({ id, name }) => (
                    <Touchable key={id} role="radio" aria-label={name} aria-checked={id === value} onPress={() => selectSeason(id)}>
                        <ListRow
                            icon={id === value ? 'radiobox-marked' : 'radiobox-blank'}
                            title={name}
                            subtitle={id === team.seasonId ? 'Current season' : undefined}
                        />
                    </Touchable>
                ))}
            </View>
            {isStaff && <Button variant="outline" label="Manage seasons" onPress={openSeasons} />}
        </Sheet>
    );
}
