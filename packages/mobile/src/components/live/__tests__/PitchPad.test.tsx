import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { PitchPad } from '../PitchPad';

function renderPitchPad(overrides = {}) {
    const handlers = { onPitch: jest.fn(), onInPlay: jest.fn(), onSteal: jest.fn(), onMorePlays: jest.fn() };
    renderWithProviders(<PitchPad buttonHeight={56} canHitBatter canSteal {...handlers} {...overrides} />);
    return handlers;
}

function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
    ['Ball', 'ball'],
    ['Called strike', 'calledStrike'],
    ['Swinging strike', 'swingingStrike'],
    ['Foul', 'foul'],
    ['Hit by pitch', 'hitByPitch'],
])('%s reports one pitch', (label, expectedPitch) => {
    const { onPitch } = renderPitchPad();
    pressButton(label);
    expect(onPitch.mock.calls).toEqual([[expectedPitch]]);
});

test('In play asks for a result and reports no pitch', () => {
    const { onInPlay, onPitch } = renderPitchPad();
    pressButton('In play');
    expect(onInPlay).toHaveBeenCalledTimes(1);
    expect(onPitch).not.toHaveBeenCalled();
});

test('disables the entries that are illegal', () => {
    renderPitchPad({ canHitBatter: false, canSteal: false });
    expect(screen.getByRole('button', { name: 'Hit by pitch' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Stolen base' })).toBeDisabled();
});
