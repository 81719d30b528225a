import { getPitchCountStatus } from '../pitchCountStatus';
import { createWorkload, LITTLE_LEAGUE, MONDAY, PITCH_SMART, SATURDAY, TUESDAY, USSSA } from './outingFixtures';

function getStatus(limits, counts, overrides = {}) {
    const pitcher = { firstName: 'Maya', limits, outings: [createWorkload(SATURDAY, counts)], isFacingBatter: false, ...overrides };
    return getPitchCountStatus(pitcher, SATURDAY);
}

test('shows the count against the limit without a warning far from a threshold', () => {
    expect(getStatus(PITCH_SMART, { pitchCount: 15 })).toEqual({
        label: '15 of 75',
        usedFraction: 0.2,
        warning: null,
        isAtLimit: false,
    });
});

test.each([
    [34, '2 more pitches and Maya can’t pitch until Tuesday.'],
    [35, '1 more pitch and Maya can’t pitch until Tuesday.'],
    [72, '3 more pitches and Maya reaches the daily limit.'],
    [75, 'Maya has reached the daily limit.'],
])('warns at %i pitches', (pitchCount, expectedWarning) => {
    expect(getStatus(PITCH_SMART, { pitchCount }).warning).toBe(expectedWarning);
});

test('keeps counting past the limit', () => {
    expect(getStatus(PITCH_SMART, { pitchCount: 78 })).toMatchObject({ label: '78 of 75', usedFraction: 1, isAtLimit: true });
});

test('warns when a resting pitcher is on the mound', () => {
    const pitcher = {
        firstName: 'Maya',
        limits: PITCH_SMART,
        outings: [createWorkload(MONDAY, { pitchCount: 68 })],
        isFacingBatter: false,
    };
    expect(getPitchCountStatus(pitcher, TUESDAY).warning).toBe('Maya: Resting. Can pitch again Saturday.');
});

test('Little League lets a pitcher at the limit finish the batter', () => {
    expect(getStatus(LITTLE_LEAGUE, { pitchCount: 75 }, { isFacingBatter: true }).warning).toBe(
        'Maya has reached the daily limit and may finish this batter.'
    );
});

test('Little League charges a threshold passed during a batter only with the next batter', () => {
    expect(getStatus(LITTLE_LEAGUE, { pitchCount: 37, finishingPitchCount: 3 }).warning).toBe(
        'One more batter and Maya can’t pitch until Tuesday.'
    );
});

test('Little League warns before a pitcher loses the right to catch', () => {
    expect(getStatus(LITTLE_LEAGUE, { pitchCount: 39 }).warning).toBe('2 more pitches and Maya can’t catch today.');
});

test('USSSA counts innings and warns in outs', () => {
    expect(getStatus(USSSA, { outs: 8, pitchCount: 50 })).toMatchObject({
        label: '2.2 of 6 innings',
        warning: '2 more outs and Maya can’t pitch until Monday.',
    });
});
