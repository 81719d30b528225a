import type { PlayEntry } from '@homestand/shared/schemas/playEvent';
import { validateEntry } from '@homestand/shared/scoring/validateEntry';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getToneColors, useAppTheme, type Tone } from '../../../styles/theme';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import type { SheetProps } from './useSheetHost';

/** Above this, a word such as "Groundout" no longer fits a quarter of a phone's width. */
const MAXIMUM_NARROW_FONT_SCALE = 1.1;

export interface Choice {
    label: string;
    tone?: Tone;
    onPress: () => void;
}

export interface ChoiceGroup {
    title: string;
    tone?: Tone;
    /** False stands for a choice that is not offered. A group without choices is hidden. */
    choices: (Choice | false)[];
}

interface ChoiceSheetProps {
    title: string;
    groups: ChoiceGroup[];
    columnCount?: 2 | 3 | 4;
    note?: string;
    onClose: () => void;
}

/** Returns false if `entry` is illegal in the sheet's state. */
export function createEntryChoice({ state, recordEntry }: SheetProps, label: string, entry: PlayEntry): Choice | false {
    return validateEntry(state, entry) === null && { label, onPress: () => recordEntry(entry) };
}

function ChoiceGrid({
    title,
    tone: groupTone = 'neutral',
    choices,
    columnCount,
}: ChoiceGroup & { columnCount: number }): ReactNode {
    const { colors } = useAppTheme();
    const offeredChoices = choices.filter((choice) => choice !== false);
    if (offeredChoices.length === 0) return null;
    return (
        <View role="group" aria-label={title} style={styles.group}>
            <Text variant="overline" isMuted maxFontSizeMultiplier={1.5}>
                {title}
            </Text>
            <View style={styles.grid}>
                {offeredChoices.map(({ label, tone = groupTone, onPress }) => {
                    const { backgroundColor, color } = getToneColors(colors, tone);
                    return (
                        <View key={label} style={[styles.cell, { flexBasis: `${100 / columnCount}%` }]}>
                            <Touchable style={[styles.choice, { backgroundColor }]} onPress={onPress}>
                                <Text
                                    variant="label"
                                    color={color}
                                    maxFontSizeMultiplier={1.5}
                                    style={[styles.label, columnCount === 4 && styles.narrowLabel]}
                                >
                                    {label}
                                </Text>
                            </Touchable>
                        </View>
                    );
                })}
            </View>
        </View>
    );
}

export function ChoiceSheet({ title, groups, columnCount = 4, note, onClose }: ChoiceSheetProps): ReactNode {
    const { fontScale } = useWindowDimensions();
    return (
        <Sheet title={title} onClose={onClose}>
            {groups.map((group, index) => (
                <ChoiceGrid key={index} {...group} columnCount={fontScale > MAXIMUM_NARROW_FONT_SCALE ? 2 : columnCount} />
            ))}
            {note && (
                <Text variant="caption" isMuted>
                    {note}
                </Text>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    group: { gap: 6 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
    cell: { flexGrow: 1, padding: 3 },
    choice: {
        flexGrow: 1,
        minHeight: 56,
        justifyContent: 'center',
        paddingHorizontal: 3,
        paddingVertical: spacing.xs,
        borderRadius: radius.button,
    },
    label: { textAlign: 'center' },
    narrowLabel: { fontSize: 13, lineHeight: 17 },
});
