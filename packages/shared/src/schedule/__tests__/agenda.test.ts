import { groupAgenda, isBeforeToday } from '../agenda';
import { formatTimeRange } from '../eventText';
import { hasOverlap } from '../recurrence';

const TIME_ZONE = 'America/Chicago';
/** A Wednesday evening in Chicago, which is already Thursday in UTC. */
const NOW_MS = Date.parse('2027-04-14T21:00:00-05:00');

function buildRange(start, end = start) {
    return { start: `${start}:00-05:00`, end: `${end}:00-05:00` };
}

test.each([
    ['2026-10-01T10:00', 'October 2026'],
    ['2027-04-13T10:00', 'Earlier in April'],
    ['2027-04-14T08:00', 'Today'],
    ['2027-04-20T23:00', 'This week'],
    ['2027-04-21T00:00', 'Next week'],
    ['2027-04-28T10:00', 'Later in April'],
    ['2027-05-01T10:00', 'May'],
])('lists %s under "%s"', (start, expectedTitle) => {
    expect(groupAgenda([buildRange(start)], NOW_MS, TIME_ZONE)[0].title).toBe(expectedTitle);
});

test('counts this morning as today in the team’s time zone', () => {
    expect(isBeforeToday(buildRange('2027-04-14T08:00'), NOW_MS, TIME_ZONE)).toBe(false);
});

test('back-to-back events do not overlap', () => {
    expect(hasOverlap(buildRange('2027-04-17T09:00', '2027-04-17T11:00'), buildRange('2027-04-17T11:00', '2027-04-17T13:00'))).toBe(
        false
    );
});

test.each([
    ['2027-04-17T17:30', '2027-04-17T19:00', '5:30–7:00 PM'],
    ['2027-04-17T11:00', '2027-04-17T13:00', '11:00 AM–1:00 PM'],
    ['2027-04-17T22:00', '2027-04-18T00:30', '10:00 PM–12:30 AM'],
    ['2027-04-17T19:00', '2027-04-18T13:00', '7:00 PM–1:00 PM'],
    ['2027-04-17T09:00', '2027-04-18T09:00', '9:00 AM to Sun, Apr 18 at 9:00 AM'],
    ['2027-04-17T09:00', '2027-04-18T17:00', '9:00 AM to Sun, Apr 18 at 5:00 PM'],
])('formats %s to %s', (start, end, expectedText) => {
    expect(formatTimeRange(buildRange(start, end), TIME_ZONE)).toBe(expectedText);
});
