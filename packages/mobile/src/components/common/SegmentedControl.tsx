import { radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Switches between the views of one screen. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="tablist" style={[styles.track, { backgroundColor: colors.track, borderColor: colors.border }]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        style={styles.target}
                        onPress={() => onChange(option.value)}
                    >
                        <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedSegment }]}>
                            <Text variant="label" isMuted={!isSelected} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.control, borderWidth: 1 },
    target: { flex: 1, padding: 3 },
    segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control - 2 },
});
