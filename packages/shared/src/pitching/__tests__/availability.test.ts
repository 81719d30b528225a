import { computeAvailability } from '../availability';
import { countDaysBetween } from '../calendarDates';
import { getDefaultLeagueAge, getPitchLimits, PITCH_PRESETS } from '../presets';
import {
    createWorkload,
    FRIDAY,
    LITTLE_LEAGUE,
    MONDAY,
    PITCH_SMART,
    SATURDAY,
    THURSDAY,
    TUESDAY,
    USSSA,
    WEDNESDAY,
} from './outingFixtures';

function countRestDays(limits, ...mondayCounts) {
    const outings = mondayCounts.map((counts) => createWorkload(MONDAY, counts));
    return countDaysBetween(MONDAY, computeAvailability(limits, outings, MONDAY).nextEligibleDate) - 1;
}

describe.each(['pitchSmart', 'littleLeague'])('the %s table', (preset) => {
    const table = [
        [[6, 8], 50, [20, 35, 50]],
        [[9, 10], 75, [20, 35, 50, 65]],
        [[11, 12], 85, [20, 35, 50, 65]],
        [[13, 14], 95, [20, 35, 50, 65]],
        [[15, 16, 18], 95, [30, 45, 60, 75]],
    ].flatMap(([ages, dailyLimit, thresholds]) => ages.map((age) => ({ age, dailyLimit, thresholds })));

    test.each(table)('allows $dailyLimit pitches a day at age $age', ({ age, dailyLimit }) => {
        expect(computeAvailability(getPitchLimits(PITCH_PRESETS[preset], age), [], MONDAY).remainingPitchCount).toBe(dailyLimit);
    });

    test.each(table)('adds a rest day after each of $thresholds at age $age', ({ age, thresholds }) => {
        const limits = getPitchLimits(PITCH_PRESETS[preset], age);
        thresholds.forEach((threshold, restDayCount) => {
            expect(countRestDays(limits, { pitchCount: threshold })).toBe(restDayCount);
            expect(countRestDays(limits, { pitchCount: threshold + 1 })).toBe(restDayCount + 1);
        });
    });

    test('forbids pitching three days in a row', () => {
        const outings = [MONDAY, TUESDAY].map((date) => createWorkload(date, { pitchCount: 10 }));
        expect(computeAvailability(getPitchLimits(PITCH_PRESETS[preset], 10), outings, WEDNESDAY)).toMatchObject({
            restriction: 'consecutiveDays',
            nextEligibleDate: THURSDAY,
        });
    });
});

describe('rest', () => {
    test('68 pitches on Monday means eligible on Saturday', () => {
        const outings = [createWorkload(MONDAY, { pitchCount: 68 })];
        expect(computeAvailability(PITCH_SMART, outings, FRIDAY)).toMatchObject({ canPitch: false, nextEligibleDate: SATURDAY });
        expect(computeAvailability(PITCH_SMART, outings, SATURDAY)).toMatchObject({ canPitch: true, remainingPitchCount: 75 });
    });

    test('a doubleheader shares one daily total', () => {
        const outings = [20, 18].map((pitchCount) => createWorkload(MONDAY, { pitchCount }));
        expect(computeAvailability(PITCH_SMART, outings, MONDAY)).toMatchObject({
            remainingPitchCount: 37,
            nextEligibleDate: THURSDAY,
        });
    });

    test('a later outing does not affect an earlier date', () => {
        expect(computeAvailability(PITCH_SMART, [createWorkload(TUESDAY, { pitchCount: 70 })], MONDAY).nextEligibleDate).toBe(
            TUESDAY
        );
    });

    test('a short outing during a rest does not shorten it', () => {
        const outings = [createWorkload(MONDAY, { pitchCount: 68 }), createWorkload(TUESDAY, { pitchCount: 5 })];
        expect(computeAvailability(PITCH_SMART, outings, WEDNESDAY).nextEligibleDate).toBe(SATURDAY);
    });
});

describe('league age', () => {
    test('a birth year gives the younger of its two ages', () => {
        expect(getDefaultLeagueAge(2016, '12U', 2027)).toBe(10);
    });

    test('without a birth year, the age group applies', () => {
        expect(getDefaultLeagueAge(null, '12U', 2027)).toBe(12);
    });
});

describe('Little League', () => {
    test.each([
        [35, 1],
        [36, 2],
    ])('a last batter started on pitch %i gives %i rest days', (firstPitchNumber, expectedRestDayCount) => {
        expect(countRestDays(LITTLE_LEAGUE, { pitchCount: 40, finishingPitchCount: 40 - firstPitchNumber })).toBe(
            expectedRestDayCount
        );
    });

    test('Pitch Smart counts the pitches that finish a batter', () => {
        expect(countRestDays(PITCH_SMART, { pitchCount: 40, finishingPitchCount: 5 })).toBe(2);
    });

    test('only the last batter of a doubleheader is exempt', () => {
        expect(
            countRestDays(LITTLE_LEAGUE, { pitchCount: 24, finishingPitchCount: 5 }, { pitchCount: 14, finishingPitchCount: 2 })
        ).toBe(2);
    });

    test.each([
        [40, true],
        [41, false],
    ])('after %i pitches, canCatch is %s that day', (pitchCount, expectedCanCatch) => {
        expect(computeAvailability(LITTLE_LEAGUE, [createWorkload(MONDAY, { pitchCount })], MONDAY).canCatch).toBe(
            expectedCanCatch
        );
    });

    test.each([
        [3, true],
        [4, false],
    ])('after catching in %i innings, canPitch is %s that day', (catcherInnings, expectedCanPitch) => {
        expect(computeAvailability(LITTLE_LEAGUE, [createWorkload(MONDAY, { catcherInnings })], MONDAY)).toMatchObject({
            canPitch: expectedCanPitch,
            nextEligibleDate: TUESDAY,
        });
    });
});

describe('USSSA', () => {
    const createOutings = (...outCounts) =>
        outCounts.map((outs, index) => createWorkload([MONDAY, TUESDAY, WEDNESDAY][index], { outs }));

    test.each([
        [9, 0],
        [10, 1],
    ])('%i outs give %i rest days', (outs, expectedRestDayCount) => {
        expect(countRestDays(USSSA, { outs, pitchCount: 70 })).toBe(expectedRestDayCount);
    });

    test('six innings are the most in a day', () => {
        expect(computeAvailability(USSSA, createOutings(18), MONDAY)).toMatchObject({
            restriction: 'inningLimit',
            remainingOutCount: 0,
        });
    });

    test('after 3 and 0 innings, 5 remain on day three', () => {
        expect(computeAvailability(USSSA, createOutings(9, 0), WEDNESDAY).remainingOutCount).toBe(15);
    });

    test('after 3 and 3 innings, 2 of the 8 in three days remain', () => {
        expect(computeAvailability(USSSA, createOutings(9, 9), WEDNESDAY)).toMatchObject({ canPitch: true, remainingOutCount: 6 });
    });

    test('four days in a row are forbidden', () => {
        expect(computeAvailability(USSSA, createOutings(1, 1, 1), THURSDAY).restriction).toBe('consecutiveDays');
    });
});
