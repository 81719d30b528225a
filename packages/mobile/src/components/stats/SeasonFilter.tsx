import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useTeam } from '../../state/teams/TeamContext';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SeasonSheet } from '../seasons/SeasonSheet';

export const ALL_SEASONS = 'all';

interface SeasonFilterProps {
    /** A season's id or `ALL_SEASONS`. */
    value: string;
    onChange: (value: string) => void;
}

/** A header button that opens the list of seasons. */
export function SeasonFilter({ value, onChange }: SeasonFilterProps): ReactNode {
    const team = useTeam();
    const [isOpen, setIsOpen] = useState(false);
    const seasons = useSeasons().data ?? [{ id: team.seasonId, name: team.seasonName }];
    const options = [...seasons, { id: ALL_SEASONS, name: 'All seasons' }];
    const label = options.find(({ id }) => id === value)?.name ?? 'Season';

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
            {isOpen && <SeasonSheet options={options} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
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
