import { randomUUID } from 'node:crypto';
import { PITCH_PRESETS } from '@homestand/shared/pitching/presets';
import { buildPlayerInput } from '../../support/factories';
import { readImportFixture } from '../../support/imports';
import { MEMBERS, STAFF, STAFF_AND_OWN_FAMILY } from '../callers';

const player = buildPlayerInput({ jersey: 42, secondaryPos: 'SS', bats: 'L', throws: 'L', birthYear: 2017, notes: 'Carpools' });
const season = { name: 'Fall', startDate: '2031-09-01', endDate: '2031-11-30' };

function buildStatsFilter({ ids: { seasonId, competitionId } }) {
    return { seasonId, competitionId };
}

function buildLineup({ ids: { playerId, benchPlayerId, absentPlayerId } }) {
    const lineup = { battingOrder: [playerId], bench: [benchPlayerId], absent: [absentPlayerId], defense: [{ P: playerId }] };
    return { ...lineup, baseVersion: 0, draftId: randomUUID() };
}

export const rosterOperations = {
    listPlayers: { permits: MEMBERS },
    createPlayer: { permits: STAFF, body: () => player },
    updatePlayer: { permits: STAFF, body: () => player },
    setPlayerArchived: { permits: STAFF, body: () => ({ archived: true }) },
    previewRosterImport: { permits: STAFF, file: () => readImportFixture('roster-typed.csv') },
    importRoster: { permits: STAFF, body: () => ({ players: [player] }) },
    exportRoster: { permits: STAFF },
    exportTeam: { permits: STAFF },

    listSeasons: { permits: MEMBERS },
    startSeason: { permits: STAFF, body: ({ ids }) => ({ ...season, returningPlayerIds: [ids.playerId] }) },
    updateSeason: { permits: STAFF, body: () => season },
    setCurrentSeason: { permits: STAFF },

    getTeamStats: { permits: MEMBERS, query: buildStatsFilter },
    getPlayerStats: { permits: MEMBERS },
    exportStats: { permits: STAFF, query: buildStatsFilter },

    listUpcomingLineups: { permits: MEMBERS },
    getLineup: { permits: MEMBERS },
    saveLineup: { permits: STAFF, body: buildLineup },
    listPlayingTime: { permits: STAFF, query: ({ ids: { seasonId } }) => ({ seasonId }), filters: ['seasonId'] },

    getPitchingHistory: { permits: MEMBERS, query: ({ outing: { date } }) => ({ date }) },
    savePitchRules: { permits: STAFF, body: () => PITCH_PRESETS.littleLeague },
    setLeagueAge: { permits: STAFF, body: () => ({ leagueAge: 11 }) },
    createOutsideOuting: { permits: STAFF_AND_OWN_FAMILY, body: ({ outing }) => outing },
    deleteOutsideOuting: { permits: STAFF_AND_OWN_FAMILY },
};
