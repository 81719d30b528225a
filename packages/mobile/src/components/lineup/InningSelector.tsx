import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** At a width of 360, seven innings fit only with narrow gaps, and more of them scroll. */
const MAXIMUM_SPACED_INNING_COUNT = 6;

interface InningSelectorProps {
    inningCount: number;
    inningIndex: number;
    onSelect: (inningIndex: number) => void;
}

export function InningSelector({ inningCount, inningIndex, onSelect }: InningSelectorProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.content}
        >
            <View
                role="radiogroup"
                aria-label="Inning"
                style={[styles.selector, inningCount > MAXIMUM_SPACED_INNING_COUNT && styles.compact]}
            >
                {Array.from({ length: inningCount }, (_, index) => {
                    const isSelected = index === inningIndex;
                    const surface = {
                        backgroundColor: isSelected ? colors.primary : colors.card,
                        borderColor: isSelected ? colors.primary : colors.border,
                    };
                    return (
                        <Touchable
                            key={index}
                            role="radio"
                            aria-label={`Inning ${index + 1}`}
                            aria-checked={isSelected}
                            style={[styles.inning, surface]}
                            onPress={() => onSelect(index)}
                        >
                            <Text variant="heading" color={isSelected ? colors.onPrimary : colors.text} maxFontSizeMultiplier={1.4}>
                                {index + 1}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    content: { flexGrow: 1, paddingHorizontal: spacing.lg },
    selector: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
    compact: { gap: 3 },
    inning: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, borderWidth: 1 },
});
