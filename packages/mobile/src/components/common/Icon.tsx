import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { useAppTheme } from '../../styles/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.muted} aria-hidden />;
}
