import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface StepperProps {
    label: string;
    hint?: string;
    value: number;
    minimum?: number;
    maximum: number;
    step?: number;
    onChange: (value: number) => void;
}

/** A row that changes a whole number without a keyboard and never leaves its range. */
export function Stepper({ label, hint, value, minimum = 0, maximum, step = 1, onChange }: StepperProps): ReactNode {
    const { colors } = useAppTheme();
    const controls = (
        <View role="group" aria-label={label} style={[styles.controls, { backgroundColor: colors.neutralBackground }]}>
            <IconButton
                icon="minus"
                label={`Decrease ${label}`}
                color={colors.neutralText}
                disabled={value <= minimum}
                onPress={() => onChange(Math.max(minimum, value - step))}
            />
            <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.value}>
                {value}
            </Text>
            <IconButton
                icon="plus"
                label={`Increase ${label}`}
                color={colors.neutralText}
                disabled={value >= maximum}
                onPress={() => onChange(Math.min(maximum, value + step))}
            />
        </View>
    );
    return <ListRow title={label} subtitle={hint} trailing={controls} />;
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
    value: { minWidth: spacing.xxl, textAlign: 'center' },
});
