import { readImportFixture } from '../../support/imports';
import { EVERYONE, MEMBERS, STAFF, STAFF_AND_OWN_FAMILY } from '../callers';

const location = { name: 'Cedar Park', address: '1 Cedar Road', lat: 41.9, lng: -87.6, placeId: 'park-1', isApproximate: false };

function buildEvent({ ids: { seasonId, competitionId } }) {
    const times = { start: '2031-05-03T15:00:00Z', end: '2031-05-03T17:00:00Z', arrivalMinutes: 30, repeatUntil: '2031-05-11' };
    const details = { type: 'game', title: 'Opener', opponent: 'Herons', homeAway: 'away', notes: 'Bring water' };
    return { ...times, ...details, location, seasonId, competitionId };
}

function buildScheduleImport(fixture) {
    const competition = { competitionName: null, competitionKind: 'league' };
    return { events: [{ ...buildEvent(fixture), ...competition }] };
}

function buildSeasonFilter({ ids: { seasonId } }) {
    return { seasonId };
}

export const scheduleOperations = {
    listEvents: { permits: MEMBERS, query: buildSeasonFilter, filters: ['seasonId'] },
    getEvent: { permits: MEMBERS },
    createEvent: { permits: STAFF, body: buildEvent },
    updateEvent: { permits: STAFF, query: () => ({ scope: 'following' }), body: buildEvent },
    setEventCancellation: { permits: STAFF, body: () => ({ isCancelled: true, reason: 'Rain', scope: 'following' }) },
    deleteEvent: {
        permits: STAFF,
        params: ({ ids }) => ({ eventId: ids.cancelledEventId }),
        query: () => ({ scope: 'following' }),
    },
    previewScheduleImport: {
        permits: STAFF,
        query: () => ({ teamName: 'Hawks' }),
        file: () => readImportFixture('schedule-league.csv'),
    },
    importSchedule: { permits: STAFF, body: buildScheduleImport },
    exportSchedule: { permits: STAFF, query: buildSeasonFilter },

    listCompetitions: { permits: MEMBERS, query: buildSeasonFilter },
    createCompetition: { permits: STAFF, body: ({ ids: { seasonId } }) => ({ name: 'Summer Cup', kind: 'tournament', seasonId }) },

    listOwnRsvps: { permits: MEMBERS, query: buildSeasonFilter },
    listRsvps: { permits: MEMBERS },
    saveRsvp: { permits: STAFF_AND_OWN_FAMILY, body: ({ ids: { playerId } }) => ({ playerId, answer: 'yes' }) },
    sendRsvpReminders: { permits: STAFF },

    searchPlaces: { permits: STAFF, query: () => ({ text: 'field', lat: 41.9, lng: -87.6 }) },
    saveLocation: { permits: STAFF, body: () => location },
    deleteSavedLocation: { permits: STAFF },

    getCalendarFeed: { permits: MEMBERS },
    createCalendarFeed: { permits: MEMBERS },
    revokeCalendarFeed: { permits: MEMBERS },
    readCalendarFeed: { permits: EVERYONE },
};
