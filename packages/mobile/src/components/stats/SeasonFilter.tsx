import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const ALL_SEASONS = 'all';

interface SeasonFilterProps {
    /** A season's id or `ALL_SEASONS`. */
    value: string;
    onChange: (value: string) => void;
}

/** A header button that opens the list of seasons. */
export function SeasonFilter({ value, onChange }: SeasonFilterProps): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const [isOpen, setIsOpen] = useState(false);
    const seasons = useSeasons().data ?? [{ id: team.seasonId, name: team.seasonName }];
    const options = [...seasons, { id: ALL_SEASONS, name: 'All seasons' }];
    const label = options.find(({ id }) => id === value)?.name ?? 'Season';

    function selectSeason(seasonId: string): void {
        setIsOpen(false);
        onChange(seasonId);
    }

    function openSeasons(): void {
        setIsOpen(false);
        router.push('/seasons');
    }

    return (
        <>
            <Touchable aria-label={`Season: ${label}`} style={styles.target} onPress={() => setIsOpen(true)}>
                <View style={styles.pill}>
                    <Text variant="label" color={palette.white} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
                        {label}
                    </Text>
                    <Icon name="chevron-down" size={18} color={palette.white} />
                </View>
            </Touchable>
            {isOpen && (
                <Sheet title="Season" onClose={() => setIsOpen(false)}>
                    <View role="radiogroup" aria-label="Season">
                        {options.map(({ id, name }) => (
                            <Touchable
                                key={id}
                                role="radio"
                                aria-label={name}
                                aria-checked={id === value}
                                onPress={() => selectSeason(id)}
                            >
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
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: { maxWidth: '48%', justifyContent: 'center', marginHorizontal: spacing.sm },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        paddingVertical: 7,
        borderRadius: radius.round,
        backgroundColor: palette.overlayOnNavy,
    },
    label: { flexShrink: 1 },
});
