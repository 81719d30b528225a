import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface InningSelectorProps {
    inningCount: number;
    inningIndex: number;
    onSelect: (inningIndex: number) => void;
}

export function InningSelector({ inningCount, inningIndex, onSelect }: InningSelectorProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label="Inning" style={[styles.selector, inningCount > 6 && styles.compact]}>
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
    );
}

const styles = StyleSheet.create({
    selector: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    compact: { gap: 3 },
    inning: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, borderWidth: 1 },
});
