import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
    value: Value;
    label: string;
    accessibilityLabel?: string;
}

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
    label: string;
    icon?: IconName;
    isSelected?: boolean;
}

/** With `isSelected`, the role defaults to radio. Pass `role="checkbox"` for a multiple choice. */
export function Chip({ label, icon, isSelected, ...props }: ChipProps): ReactNode {
    const { colors } = useAppTheme();
    const color = isSelected ? colors.onPrimary : colors.text;
    const surface = {
        backgroundColor: isSelected ? colors.primary : colors.card,
        borderColor: isSelected ? colors.primary : colors.border,
    };
    return (
        <Touchable role={isSelected === undefined ? 'button' : 'radio'} aria-checked={isSelected} {...props} style={styles.target}>
            <View style={[styles.chip, surface]}>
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
}

export function ChipGroup<Value>({ label, options, value, onChange, isScrollable }: ChipGroupProps<Value>): ReactNode {
    const group = (
        <View role="radiogroup" aria-label={label} style={[styles.group, isScrollable ? styles.inset : styles.wrapped]}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    aria-label={option.accessibilityLabel}
                    isSelected={option.value === value}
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
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radius.round,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
    group: { flexDirection: 'row', columnGap: 6 },
    wrapped: { flexWrap: 'wrap' },
    inset: { paddingHorizontal: spacing.lg },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
});
