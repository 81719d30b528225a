import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import type { DateTimePickerProps } from '../device/core';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const DISPLAY_FORMATS = { date: 'EEE, MMM d, yyyy', time: 'h:mm a' };

/** iOS draws the picker inline. Android opens it as a dialog from a button. */
export function NativeDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
    const dateTime = DateTime.fromFormat(value, VALUE_FORMATS[mode]);
    const pickerProps = {
        mode,
        value: dateTime.toJSDate(),
        onValueChange: (_event: unknown, date: Date) => onChange(DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode])),
    };
    if (Platform.OS === 'ios') {
        return <SystemDateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} style={styles.picker} />;
    }
    const displayValue = dateTime.toFormat(DISPLAY_FORMATS[mode]);
    return (
        <Button
            variant="outline"
            label={displayValue}
            accessibilityLabel={`${label}, ${displayValue}`}
            onPress={() => DateTimePickerAndroid.open(pickerProps)}
        />
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'flex-start', minHeight: 48 },
});
