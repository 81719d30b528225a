import { FIELD_POSITIONS, POSITION_NAMES } from '@homestand/shared/roster/positions';
import { MAXIMUM_ERROR_COUNT, MAXIMUM_FIELDER_SEQUENCE_LENGTH, type PitchEntry } from '@homestand/shared/schemas/playEvent';
import type { MovementEntry } from '@homestand/shared/scoring/engine/runnerOutcomes';
import { getUsualFielderSequences } from '@homestand/shared/scoring/fielderSequences';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../../styles/theme';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ChipGroup } from '../../common/Chip';
import { IconButton } from '../../common/IconButton';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { FieldFrame } from '../../forms/FieldFrame';
import type { EntryFieldsProps } from './ResultFields';

export function FielderFields({ state, entry, onChange }: EntryFieldsProps<MovementEntry>): ReactNode {
    const { colors } = useAppTheme();
    const { fielders = [] } = entry;
    const usualOptions = getUsualFielderSequences(entry).map((value) => ({ value, label: value.join('-') }));
    const setFielders = (sequence: number[] = []): void => onChange({ ...entry, fielders: sequence });
    return (
        <>
            <SectionHeader title="Fielders (optional)" />
            <Card>
                {usualOptions.length > 0 && (
                    <ChipGroup
                        label="Usual throws"
                        options={usualOptions}
                        value={usualOptions.find(({ label }) => label === fielders.join('-'))?.value}
                        onChange={setFielders}
                    />
                )}
                <View style={styles.sequence}>
                    <Text variant={fielders.length > 0 ? 'heading' : 'caption'} isMuted={fielders.length === 0} style={styles.fill}>
                        {fielders.join('-') || 'Tap each fielder who handled the ball, in order.'}
                    </Text>
                    <IconButton
                        icon="backspace-outline"
                        label="Remove the last fielder"
                        disabled={fielders.length === 0}
                        onPress={() => setFielders(fielders.slice(0, -1))}
                    />
                </View>
                <View style={styles.keypad}>
                    {FIELD_POSITIONS.slice(0, state.rules.fielderCount).map((position, index) => (
                        <View key={position} style={styles.keyCell}>
                            <Touchable
                                aria-label={`${index + 1}, ${POSITION_NAMES[position]}`}
                                disabled={fielders.length >= MAXIMUM_FIELDER_SEQUENCE_LENGTH}
                                style={[styles.key, { backgroundColor: colors.neutralBackground }]}
                                onPress={() => setFielders([...fielders, index + 1])}
                            >
                                <Text variant="heading" color={colors.neutralText} maxFontSizeMultiplier={1.4}>
                                    {index + 1}
                                </Text>
                                <Text variant="badge" color={colors.neutralText} maxFontSizeMultiplier={1.4}>
                                    {position}
                                </Text>
                            </Touchable>
                        </View>
                    ))}
                </View>
            </Card>
        </>
    );
}

export function ErrorFields({ state, entry, onChange }: EntryFieldsProps<MovementEntry | PitchEntry>): ReactNode {
    const { errors = [] } = entry;
    const isErrorRequired = entry.kind !== 'pitch' && entry.advances.some(({ isErrorAdvance }) => isErrorAdvance);
    const options = [
        { value: null, label: 'Not sure' },
        ...FIELD_POSITIONS.slice(0, state.rules.fielderCount).map((position, index) => ({
            value: index + 1,
            label: position,
            accessibilityLabel: POSITION_NAMES[position],
        })),
    ];
    const setErrors = (positionNumbers: (number | null)[]): void => onChange({ ...entry, errors: positionNumbers });
    return (
        <>
            {errors.length > 0 && <SectionHeader title="Errors" />}
            {errors.map((positionNumber, errorIndex) => {
                const label = errors.length > 1 ? `Error ${errorIndex + 1} by` : 'Error by';
                return (
                    <Card key={errorIndex}>
                        <FieldFrame label={label}>
                            <ChipGroup
                                label={label}
                                options={options}
                                value={positionNumber}
                                onChange={(value) =>
                                    setErrors(errors.map((other, index) => (index === errorIndex ? value : other)))
                                }
                            />
                        </FieldFrame>
                        {(errors.length > 1 || !isErrorRequired) && (
                            <Button
                                variant="text"
                                label="Remove this error"
                                onPress={() => setErrors(errors.filter((_, index) => index !== errorIndex))}
                            />
                        )}
                    </Card>
                );
            })}
            {entry.kind !== 'pitch' && errors.length < MAXIMUM_ERROR_COUNT && (
                <Button variant="outline" icon="plus" label="Add an error" onPress={() => setErrors([...errors, null])} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    sequence: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
    fill: { flex: 1 },
    keypad: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
    keyCell: { width: '20%', padding: 3 },
    key: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.control },
});
