import { EVENT_TYPE_NAMES } from '@homestand/shared/format/eventTitle';
import type { Player } from '@homestand/shared/schemas/player';
import type { StatsFilter, TeamStats } from '@homestand/shared/schemas/stats';
import { createCategoryColumns, STAT_CATEGORIES } from '@homestand/shared/stats/statCategories';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import type { Dependencies } from '../../dependencies';
import type { MemberActor } from '../actors';
import { listPlayers } from '../roster/player.service';
import { listEvents } from '../schedule/eventStore';
import { getSeason } from '../seasons/season.service';
import { getTeamStats } from '../stats/stats.service';
import { getTeam } from '../teams/team.service';

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Leading apostrophes are included, so that an import can remove exactly one. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

type CsvColumn<Row> = [header: string, getCell: (row: Row) => string | number | null | undefined];

const NAME_COLUMNS: CsvColumn<Pick<Player, 'jersey' | 'firstName' | 'lastInitial'>>[] = [
    ['Jersey', ({ jersey }) => jersey],
    ['First Name', ({ firstName }) => firstName],
    ['Last Initial', ({ lastInitial }) => lastInitial],
];

function formatCsv<Row>(rows: Row[], columns: CsvColumn<Row>[]): string {
    const data = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
    const table = [columns.map(([header]) => header), ...data];
    return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export async function exportRoster(dependencies: Dependencies, actor: MemberActor): Promise<string> {
    const players = (await listPlayers(dependencies, actor)).filter(({ archived }) => !archived);
    return formatCsv<Player>(players, [
        ...NAME_COLUMNS,
        ['Position', ({ primaryPos }) => primaryPos],
        ['Second Position', ({ secondaryPos }) => secondaryPos],
        ['Bats', ({ bats }) => bats],
        ['Throws', ({ throws }) => throws],
        ['Birth Year', ({ birthYear }) => birthYear],
        ['Notes', ({ notes }) => notes],
    ]);
}

/** Without `seasonId`, exports all seasons. Cancelled events are left out. */
export async function exportSchedule(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    seasonId?: string
): Promise<string> {
    const { database } = dependencies;
    const { timeZone } = await getTeam(dependencies, userId, teamId);
    if (seasonId) await getSeason(database, teamId, seasonId);
    const events = (await listEvents(database, teamId, { seasonId })).filter(({ status }) => status !== 'cancelled');
    const competitions = await database.selectFrom('competitions').select(['id', 'kind']).where('teamId', '=', teamId).execute();
    const convertToLocalTime = (instant: string): DateTime =>
        DateTime.fromMillis(Date.parse(instant), { zone: timeZone, locale: 'en-US' });
    const rows = events.map((event) => ({ ...event, start: convertToLocalTime(event.start), end: convertToLocalTime(event.end) }));
    return formatCsv(rows, [
        ['Date', ({ start }) => start.toISODate()],
        ['Start Time', ({ start }) => start.toFormat('h:mm a')],
        ['End Date', ({ end }) => end.toISODate()],
        ['End Time', ({ end }) => end.toFormat('h:mm a')],
        ['Arrive Early (Minutes)', ({ arrivalMinutes }) => arrivalMinutes],
        ['Type', ({ type }) => EVENT_TYPE_NAMES[type]],
        ['Title', ({ title }) => title],
        ['Opponent', ({ opponent }) => opponent],
        ['Home or Away', ({ homeAway }) => homeAway],
        ['Location', ({ location }) => location?.name],
        ['Address', ({ location }) => location?.address],
        ['Latitude', ({ location }) => location?.lat],
        ['Longitude', ({ location }) => location?.lng],
        ['Competition', ({ competitionName }) => competitionName],
        ['Competition Type', ({ competitionId }) => competitions.find(({ id }) => id === competitionId)?.kind],
        ['Notes', ({ notes }) => notes],
    ]);
}

export async function exportStats(dependencies: Dependencies, teamId: string, filter: StatsFilter): Promise<string> {
    const { players, inningsPerGame } = await getTeamStats(dependencies, teamId, filter);
    const statColumns = STAT_CATEGORIES.flatMap((category) =>
        createCategoryColumns(category.value, inningsPerGame).map(
            ({ label, getValue, formatValue }): CsvColumn<TeamStats['players'][number]> => [
                `${category.label} ${label}`,
                (player) => (getValue(player) === null ? null : formatValue(player)),
            ]
        )
    );
    return formatCsv(players, [...NAME_COLUMNS, ...statColumns]);
}
