import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { Scoreboard } from '../Scoreboard';

const runner = { id: 'owen', firstName: 'Owen', lastInitial: 'T', jersey: 2 };
const summary = {
    status: 'live',
    ourSide: 'home',
    teamNames: { away: 'Otters', home: 'Hawks' },
    runs: { away: 3, home: 5 },
    inning: 4,
    half: 'bottom',
    balls: 2,
    strikes: 1,
    outs: 1,
    runners: [3, 1].map((base) => ({ ...runner, base })),
    batter: null,
    pitcher: null,
    result: null,
    endReason: null,
};

test('announces the whole situation as one label', () => {
    renderWithProviders(<Scoreboard summary={summary} />);
    expect(screen.getByLabelText('Otters 3, Hawks 5. Bottom 4th. Count 2-1, 1 out. On base: first, third.')).toBeOnTheScreen();
});

test('shows the runs and the inning', () => {
    renderWithProviders(<Scoreboard summary={summary} />);
    expect(screen.getAllByText(/^\d+$/).map(({ props }) => props.children)).toEqual([3, 5, 4]);
});

test('shows how a final game ended instead of the count', () => {
    renderWithProviders(<Scoreboard summary={{ ...summary, status: 'final', endReason: 'runRule' }} />);
    expect(screen.getByText('Run rule')).toBeOnTheScreen();
    expect(screen.queryByText('B')).toBeNull();
});
