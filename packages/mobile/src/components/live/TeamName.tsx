import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';

/** About what one line holds beside the score on a 360-point screen. */
const MAXIMUM_SINGLE_LINE_LENGTH = 10;

interface TeamNameProps {
    name: string;
    color: string;
    textAlign?: 'left' | 'right';
}

/** A team's name on a scoreboard. A long name is smaller and takes two lines, in the same height. */
export function TeamName({ name, color, textAlign = 'left' }: TeamNameProps): ReactNode {
    const isLong = name.length > MAXIMUM_SINGLE_LINE_LENGTH;
    return (
        <Text
            variant="heading"
            color={color}
            numberOfLines={isLong ? 2 : 1}
            maxFontSizeMultiplier={isLong ? 1 : 1.2}
            style={[styles.name, isLong && styles.longName, { textAlign }]}
        >
            {name}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: { flexShrink: 1, textTransform: 'uppercase' },
    longName: { fontSize: 15, lineHeight: 16 },
});
