import { MINIMUM_TOUCH_SIZE } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum size, and pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [styles.base, style, pressed && styles.pressed, props.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    base: { minWidth: MINIMUM_TOUCH_SIZE, minHeight: MINIMUM_TOUCH_SIZE },
    pressed: { opacity: PRESSED_OPACITY },
    disabled: { opacity: DISABLED_OPACITY },
});
