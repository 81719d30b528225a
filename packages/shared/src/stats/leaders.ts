import type { PlayerTotals } from './playerTotals';
import { bindColumn, sortByColumn } from './statCategories';
import { BATTING_COLUMNS, createEraColumn, PITCHING_COLUMNS, type StatColumn } from './statColumns';

/** A rate qualifies with this share of the team's highest number of plate appearances or outs. */
const QUALIFYING_SHARE = 1 / 3;

export interface Leader<Player> {
    column: StatColumn<PlayerTotals>;
    player: Player;
    tiedPlayers: Player[];
}

function listQualifiedPlayers<Player>(players: readonly Player[], getCount: (player: Player) => number): Player[] {
    const minimumCount = Math.max(1, QUALIFYING_SHARE * Math.max(...players.map(getCount)));
    return players.filter((player) => getCount(player) >= minimumCount);
}

function findLeader<Player extends PlayerTotals>(players: readonly Player[], column: StatColumn<PlayerTotals>): Leader<Player>[] {
    const rows = players.map((player) => ({ line: player }));
    const [player, ...otherPlayers] = sortByColumn(rows, column).map(({ line }) => line);
    const value = player ? column.getValue(player) : null;
    if (!player || value === null || (value === 0 && !column.isLowerBetter)) return [];
    return [{ column, player, tiedPlayers: otherPlayers.filter((other) => column.getValue(other) === value) }];
}

/** Omits a statistic that is zero or undefined for every player. */
export function findLeaders<Player extends PlayerTotals>(players: readonly Player[], inningsPerGame: number): Leader<Player>[] {
    const { avg, obp, rbi, r, hr, sb } = BATTING_COLUMNS;
    const qualifiedBatters = listQualifiedPlayers(players, ({ batting }) => batting.pa);
    const qualifiedPitchers = listQualifiedPlayers(players, ({ pitching }) => pitching.outs);
    return [
        ...[avg, obp].flatMap((column) => findLeader(qualifiedBatters, bindColumn('batting', column))),
        ...[rbi, r, hr, sb].flatMap((column) => findLeader(players, bindColumn('batting', column))),
        ...findLeader(players, bindColumn('pitching', { ...PITCHING_COLUMNS.so, name: 'Strikeouts pitched' })),
        ...findLeader(qualifiedPitchers, bindColumn('pitching', createEraColumn(inningsPerGame))),
    ];
}
