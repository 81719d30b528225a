import { palette, radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    value: boolean;
    disabled?: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the control, because the system switch is smaller than a touch target. */
export function SwitchRow({ title, subtitle, value, disabled, onChange }: SwitchRowProps): ReactNode {
    const { colors } = useAppTheme();
    const indicator = (
        <View style={[styles.track, value ? styles.checkedTrack : { backgroundColor: colors.inputBorder }]}>
            <View style={styles.thumb} />
        </View>
    );
    return (
        <Touchable role="switch" aria-label={title} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
            <ListRow title={title} subtitle={subtitle} trailing={indicator} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: radius.round },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: palette.ball },
    thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.white },
});
