import {
    computeBattingAverage,
    computeEra,
    computeOnBasePercentage,
    computeOps,
    computeSluggingPercentage,
    computeWhip,
    formatInningsPitched,
    formatPitchingRate,
    formatRate,
} from '../rates';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE, sumLines } from '../statLines';

const BATTING_LINE = { ...EMPTY_BATTING_LINE, ab: 5, h: 2, hr: 1, bb: 1 };

test.each([
    ['AVG', '.400', computeBattingAverage],
    ['OBP', '.500', computeOnBasePercentage],
    ['SLG', '1.000', computeSluggingPercentage],
    ['OPS', '1.500', computeOps],
])('a single, a home run and a walk in 5 at-bats give %s %s', (_, expectedText, computeRate) => {
    expect(formatRate(computeRate(BATTING_LINE))).toBe(expectedText);
});

test('AVG without an at-bat is a dash', () => {
    expect(formatRate(computeBattingAverage(EMPTY_BATTING_LINE))).toBe('—');
});

test('a rate exactly between two values rounds up', () => {
    expect(formatRate(23 / 80)).toBe('.288');
});

test('5 earned runs in 0.2 innings of six-inning games is an ERA of 45.00', () => {
    expect(formatPitchingRate(computeEra({ er: 5, outs: 2 }, 6))).toBe('45.00');
});

test('ERA with earned runs but no outs is a dash', () => {
    expect(formatPitchingRate(computeEra({ er: 2, outs: 0 }, 6))).toBe('—');
});

test('an ERA of 2.2 prints as 2.20', () => {
    expect(formatPitchingRate(2.2)).toBe('2.20');
});

test('WHIP is walks and hits per inning', () => {
    expect(computeWhip({ bb: 1, h: 2, outs: 6 })).toBe(1.5);
});

test('1.2 and 1.2 innings add up to 3.1', () => {
    const line = { ...EMPTY_PITCHING_LINE, outs: 5 };
    expect(formatInningsPitched(sumLines(EMPTY_PITCHING_LINE, [line, line]).outs)).toBe('3.1');
});
