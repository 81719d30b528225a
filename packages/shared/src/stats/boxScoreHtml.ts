import { html, type SafeHtml } from '../format/html';
import type { Participant } from '../schemas/playEvent';
import type { PriorBatting } from '../schemas/priorBatting';
import { createTextContext } from '../scoring/describePlay';
import type { GameLog } from '../scoring/gameLog';
import { getOppositeSide, SIDES } from '../scoring/playTypes';
import { lightColors, palette } from '../theme/tokens';
import { computeBoxScore, type BoxScore, type TeamBoxScore } from './boxScore';
import {
    BOX_BATTING_COLUMNS,
    BOX_PITCHING_COLUMNS,
    listLineScoreColumns,
    listSeasonBattingColumns,
    type BoxColumn,
} from './boxScoreColumns';
import { generateRecap } from './recap';
import { describeSeasonAverage } from './seasonAverage';
import type { BattingLine } from './statLines';

type TableRow = readonly (string | number)[];

interface BoxScoreDocument {
    log: Pick<GameLog, 'plays' | 'state'>;
    /** Overrides the names that the log holds. */
    currentPlayers?: readonly Participant[];
    /** Without it, our team's average is labelled as this game's. */
    priorBatting?: PriorBatting;
    /** Such as "Final · Sat, Apr 17 · City League". */
    subtitle: string;
}

const STYLE_RULES = [
    '@page { margin: 0.5in }',
    `body { margin: 0; color: ${lightColors.text}; font: 10pt/1.4 sans-serif }`,
    `h1 { margin: 0; color: ${palette.navy} }`,
    `header { border-bottom: 3pt solid ${palette.amber} }`,
    'main { display: flex; gap: 18pt }',
    'section { flex: 1 }',
    'table { width: 100%; margin: 12pt 0; border-collapse: collapse; break-inside: avoid; font-variant-numeric: tabular-nums }',
    `th, td { padding: 2pt 3pt; border-bottom: 1px solid ${lightColors.border}; text-align: right }`,
    'th:first-child, td:first-child { text-align: left }',
    'tfoot { font-weight: bold }',
];

function renderTable(headers: TableRow, rows: readonly TableRow[], totals: TableRow = []): SafeHtml {
    const renderRow = (cells: TableRow): SafeHtml =>
        html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`;
    return html`<table>
        <thead>
            <tr>
                ${headers.map((header) => html`<th>${header}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows.map(renderRow)}
        </tbody>
        <tfoot>
            ${renderRow(totals)}
        </tfoot>
    </table>`;
}

function renderLineScore(boxScore: BoxScore): SafeHtml {
    const columns = listLineScoreColumns(boxScore);
    const rows = SIDES.map((side) => [boxScore[side].name, ...columns.map(({ formatValue }) => formatValue(boxScore[side]))]);
    return renderTable(['Team', ...columns.map(({ label }) => label)], rows);
}

function renderStatTable<Line>(
    title: string,
    columns: readonly BoxColumn<Line>[],
    lines: readonly (NoInfer<Line> & { player: Participant })[],
    totals: NoInfer<Line>,
    getName: (playerId: string) => string
): SafeHtml | null {
    if (lines.length === 0) return null;
    const formatLine = (name: string, line: Line): TableRow => [name, ...columns.map(({ formatValue }) => formatValue(line))];
    const rows = lines.map((line) => formatLine(getName(line.player.id), line));
    return renderTable([title, ...columns.map(({ label }) => label)], rows, formatLine('Totals', totals));
}

/** Returns a printable page with the line score, the recap and both teams' tables. */
export function renderBoxScoreHtml({ log, currentPlayers, priorBatting, subtitle }: BoxScoreDocument): string {
    const boxScore = computeBoxScore(log.state);
    const { getName } = createTextContext(log.state, currentPlayers);
    const recap = generateRecap(log, currentPlayers);
    const title = recap?.headline ?? SIDES.map((side) => `${boxScore[side].name} ${boxScore[side].runs}`).join(', ');
    const renderTeam = (team: TeamBoxScore, battingColumns: BoxColumn<BattingLine>[], battingNote?: string): SafeHtml =>
        html`<section>
            <h2>${team.name}</h2>
            ${renderStatTable('Batting', battingColumns, team.batting, team.battingTotals, getName)}
            ${battingNote && html`<small>${battingNote}</small>`}
            ${renderStatTable('Pitching', BOX_PITCHING_COLUMNS, team.pitching, team.pitchingTotals, getName)}
        </section>`;
    const ourTeam = boxScore[boxScore.ourSide];
    const sections = [
        priorBatting
            ? renderTeam(ourTeam, listSeasonBattingColumns(ourTeam.batting, priorBatting), describeSeasonAverage(priorBatting))
            : renderTeam(ourTeam, BOX_BATTING_COLUMNS),
        renderTeam(boxScore[getOppositeSide(boxScore.ourSide)], BOX_BATTING_COLUMNS),
    ];
    return String(
        html`<!doctype html>
            <html lang="en">
                <head>
                    <meta charset="utf-8" />
                    <title>${title}</title>
                    <style>
                        ${STYLE_RULES}
                    </style>
                </head>
                <body>
                    <header>
                        <h1>${title}</h1>
                        <p>${subtitle}</p>
                    </header>
                    ${boxScore.hasPlays && renderLineScore(boxScore)} ${recap?.paragraphs.map((text) => html`<p>${text}</p>`)}
                    <main>${boxScore.hasPlays && sections}</main>
                </body>
            </html>`
    );
}
