import { formatCount } from '@homestand/shared/format/count';
import { pitchRulesSchema } from '@homestand/shared/schemas/pitching';
import { spacing } from '@homestand/shared/theme/tokens';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { TextInput } from '../forms/TextInput';
import { formatAgeBand, parseAgeBandValues, type PitchRulesValues } from './pitchRulesValues';

const REST_DAY_COUNTS = [0, 1, 2, 3];
const COLUMN_TITLES = ['Ages', 'Daily max', 'No rest', '1 day', '2 days', '3 days'];

function AgeBandRow({ index }: { index: number }): ReactNode {
    const { colors } = useAppTheme();
    const { values, submitCount, setFieldValue } = useFormikContext<PitchRulesValues>();
    const band = values.ageBands[index];
    if (!band) return null;

    const ages = formatAgeBand(values.ageBands, index);
    const issue =
        submitCount > 0 ? pitchRulesSchema.shape.ageBands.element.safeParse(parseAgeBandValues(band)).error?.issues[0] : undefined;
    const renderInput = (name: string, label: string, value: string): ReactNode => (
        <TextInput
            label={`Ages ${ages}, ${label}`}
            value={value}
            isInvalid={issue !== undefined && name.startsWith(issue.path.join('.'))}
            inputMode="numeric"
            maxLength={3}
            maxFontSizeMultiplier={1.4}
            style={styles.input}
            onChangeText={(text) => setFieldValue(`ageBands.${index}.${name}`, text)}
        />
    );
    return (
        <>
            <View style={styles.row}>
                <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.column}>
                    {ages}
                </Text>
                <View style={styles.column}>{renderInput('dailyPitchLimit', 'daily maximum', band.dailyPitchLimit)}</View>
                {REST_DAY_COUNTS.map((dayCount) => {
                    const threshold = band.restThresholds[dayCount];
                    const label = `most pitches for ${formatCount(dayCount, 'rest day')}`;
                    return (
                        <View key={dayCount} style={styles.column}>
                            {threshold !== undefined && renderInput(`restThresholds.${dayCount}`, label, threshold)}
                        </View>
                    );
                })}
            </View>
            {issue && (
                <Text variant="caption" role="alert" color={colors.dangerText}>
                    {issue.message}
                </Text>
            )}
        </>
    );
}

/** The table of daily limits and rest thresholds by league age. */
export function AgeBandFields(): ReactNode {
    const { ageBands } = useFormikContext<PitchRulesValues>().values;
    return (
        <View style={styles.table}>
            <Text variant="caption" isMuted>
                Enter the daily limit, then the most pitches allowed for each length of rest. Above the last number, add a day.
            </Text>
            <View style={styles.row}>
                {COLUMN_TITLES.map((title, index) => (
                    <Text
                        key={title}
                        variant="badge"
                        isMuted
                        maxFontSizeMultiplier={1.3}
                        style={[styles.column, index > 0 && styles.centered]}
                    >
                        {title}
                    </Text>
                ))}
            </View>
            {ageBands.map(({ maximumAge }, index) => (
                <AgeBandRow key={maximumAge} index={index} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    column: { flex: 1 },
    centered: { textAlign: 'center' },
    input: { width: '100%', paddingHorizontal: 0, textAlign: 'center' },
});
