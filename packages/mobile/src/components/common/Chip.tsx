import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_GAP = 6;
/** Below 100, so that rounding cannot push a row's last chip onto the next row. */
const GRID_WIDTH_PERCENT = 99.9;

export interface Option<Value> {
    value: Value;
    label: string;
    accessibilityLabel?: string;
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    isSelected?: boolean;
    /** The parent sets the width, so the label needs less padding. */
    isStretched?: boolean;
}

/** With `isSelected`, the role defaults to radio. Pass `role="checkbox"` for a multiple choice. */
export function Chip({ label, icon, isSelected, isStretched, style, ...props }: ChipProps): ReactNode {
    const { colors } = useAppTheme();
    const color = isSelected ? colors.onPrimary : colors.text;
    const surface = {
        backgroundColor: isSelected ? colors.primary : colors.card,
        borderColor: isSelected ? colors.primary : colors.border,
    };
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            {...props}
            style={[styles.target, style]}
        >
            <View style={[styles.chip, isStretched && styles.stretched, surface]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <Text variant="label" color={color} style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

interface ChipGroupProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** One line that scrolls to the screen's edges, instead of wrapping. */
    isScrollable?: boolean;
    /** Chips of equal width in this many columns, so that none wraps alone. Ignored at a large text size. */
    columnCount?: number;
    /** Chips that fill one row, each as wide as its label needs. Ignored at a large text size. */
    isSingleRow?: boolean;
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactNode {
    const { label, options, value, onChange, isScrollable, columnCount, isSingleRow } = props;
    const isLargeText = useIsLargeText();
    const isStretched = !isLargeText && Boolean(columnCount || isSingleRow);
    const cellSize: ViewStyle = columnCount ? { width: `${GRID_WIDTH_PERCENT / columnCount}%` } : { flexGrow: 1 };
    const group = (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, isScrollable ? styles.inset : styles.wrapped, isStretched && styles.grid]}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    aria-label={option.accessibilityLabel}
                    isSelected={option.value === value}
                    isStretched={isStretched}
                    style={isStretched && [styles.cell, cellSize]}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
    if (!isScrollable) return group;
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
            {group}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
    chip: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radius.round,
        borderWidth: 1,
    },
    stretched: { paddingHorizontal: spacing.xs },
    label: { flexShrink: 1 },
    group: { flexDirection: 'row', columnGap: CHIP_GAP },
    grid: { columnGap: 0, marginHorizontal: -CHIP_GAP / 2 },
    cell: { paddingHorizontal: CHIP_GAP / 2 },
    wrapped: { flexWrap: 'wrap' },
    inset: { paddingHorizontal: spacing.lg },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
