import { palette } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    value: boolean;
    disabled?: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function SwitchRow({ title, subtitle, value, disabled, onChange }: SwitchRowProps): ReactNode {
    const indicator = (
        <View aria-hidden style={styles.indicator}>
            <Switch value={value} color={palette.ball} />
        </View>
    );
    return (
        <Touchable role="switch" aria-label={title} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
            <ListRow title={title} subtitle={subtitle} trailing={indicator} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
});
