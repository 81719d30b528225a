import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSeasons } from '../../state/seasons/useSeasons';
import { useTeam } from '../../state/teams/TeamContext';
import { useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { SeasonSheet } from '../seasons/SeasonSheet';

export const ALL_SEASONS = 'all';

interface SeasonFilterProps {
    /** A season's id or `ALL_SEASONS`. */
    value: string;
    onChange: (value: string) => void;
    /** Uses the colours of the page instead of those of the navy header. */
    isOnPage?: boolean;
}

/** A button that opens the list of seasons. */
export function SeasonFilter({ value, onChange, isOnPage }: SeasonFilterProps): ReactNode {
    const team = useTeam();
    const { colors } = useAppTheme();
    const [isOpen, setIsOpen] = useState(false);
    const seasons = useSeasons().data ?? [{ id: team.seasonId, name: team.seasonName }];
    const options = [...seasons, { id: ALL_SEASONS, name: 'All seasons' }];
    const label = options.find(({ id }) => id === value)?.name ?? 'Season';
    const color = isOnPage ? colors.text : palette.white;
    const backgroundColor = isOnPage ? colors.track : palette.overlayOnNavy;

    return (
        <>
            <Touchable
                aria-label={`Season: ${label}`}
                style={[styles.target, isOnPage ? styles.onPage : styles.inHeader]}
                onPress={() => setIsOpen(true)}
            >
                <View style={[styles.pill, { backgroundColor }]}>
                    <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
                        {label}
                    </Text>
                    <Icon name="chevron-down" size={18} color={color} />
                </View>
            </Touchable>
            {isOpen && <SeasonSheet options={options} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
    inHeader: { maxWidth: '48%', marginHorizontal: spacing.sm },
    onPage: { flexShrink: 1 },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        paddingVertical: 7,
        borderRadius: radius.round,
    },
    label: { flexShrink: 1 },
});
