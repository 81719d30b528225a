import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline picker on iOS, and of the dialog on Android. */
function openPicker(props) {
    renderWithProviders(<NativeDateTimePicker label="Start" onChange={jest.fn()} {...props} />);
    if (Platform.OS === 'ios') return SystemDateTimePicker.mock.lastCall[0];
    fireEvent.press(screen.getByRole('button', { name: /^Start, / }));
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens on the date in the local time zone', () => {
    expect(openPicker({ mode: 'date', value: '2027-04-17' })).toMatchObject({ mode: 'date', value: new Date(2027, 3, 17) });
});

test('opens on the wall-clock time', () => {
    expect(openPicker({ mode: 'time', value: '17:30' }).value.toTimeString()).toMatch(/^17:30/);
});

test.each([
    ['date', '2027-04-17', '2027-05-01'],
    ['time', '17:30', '23:05'],
])('reports a picked %s as wall-clock text', (mode, value, expectedValue) => {
    const onChange = jest.fn();
    openPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 4, 1, 23, 5));
    expect(onChange).toHaveBeenCalledWith(expectedValue);
});
