import { getPresetRules } from '@homestand/shared/scoring/rulePresets';
import { MEMBERS, STAFF } from '../callers';

function buildBatch({ tokens: { deviceId }, storedEvents, nextEvent }) {
    return { deviceId, previousId: storedEvents.at(-1).id, events: [nextEvent], sentAt: nextEvent.ts };
}

function buildDevice({ tokens: { deviceId } }) {
    return { deviceId };
}

export const scoringOperations = {
    getTeamRules: { permits: MEMBERS },
    saveTeamRules: { permits: STAFF, body: () => getPresetRules('12U') },

    listGames: { permits: MEMBERS, query: ({ ids: { seasonId } }) => ({ seasonId }), filters: ['seasonId'] },
    listPlays: { permits: MEMBERS, query: ({ storedEvents }) => ({ afterSeq: 1, previousId: storedEvents[0].id }) },
    getPriorBatting: { permits: MEMBERS },
    appendPlays: { permits: STAFF, body: buildBatch },
    takeOverScorerLock: { permits: STAFF, body: buildDevice },
    releaseScorerLock: { permits: STAFF },

    replacePlays: {
        permits: STAFF,
        body: (fixture) => ({ ...buildDevice(fixture), events: fixture.divergedEvents, sentAt: fixture.nextEvent.ts }),
    },
    listGameVersions: { permits: STAFF },
    storeGameVersion: { permits: STAFF, body: ({ divergedEvents }) => ({ events: divergedEvents }) },
    restoreGameVersion: { permits: STAFF, body: buildDevice },
};
