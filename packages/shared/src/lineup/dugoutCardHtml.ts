import { html, type SafeHtml } from '../format/html';
import { formatPlayerName, type PlayerName } from '../format/playerName';
import type { Lineup } from '../schemas/lineup';
import { palette, lightColors } from '../theme/tokens';
import { isInningEmpty } from './editDefense';
import { listAssignments } from './rotation';

/** US Letter is 792 points high. The rest is for margins, the heading and the column titles. */
const TABLE_HEIGHT_PT = 560;
const MAXIMUM_ROW_HEIGHT_PT = 40;

interface CardPlayer extends PlayerName {
    id: string;
    jersey: number;
}

interface DugoutCard {
    title: string;
    subtitle: string;
    players: readonly CardPlayer[];
    /** `defense` has one item for each inning to print. */
    lineup: Lineup;
}

function renderRow({ players, lineup }: DugoutCard, playerId: string, orderLabel: string): SafeHtml | undefined {
    const player = players.find(({ id }) => id === playerId);
    // An inning without a plan stays blank, for the coach to write in.
    const cells = listAssignments(lineup.defense, playerId).map((assignment, inningIndex) => {
        if (assignment !== 'bench') return html`<td class="position">${assignment}</td>`;
        return isInningEmpty(lineup.defense[inningIndex]) ? html`<td></td>` : html`<td class="bench">Sit</td>`;
    });
    return (
        player &&
        html`<tr>
            <td>${orderLabel}</td>
            <td class="position">${player.jersey}</td>
            <td class="name">${formatPlayerName(player)}</td>
            ${cells}
        </tr>`
    );
}

/** Returns a document whose rows shrink as needed to fit one US Letter page. */
export function createDugoutCardHtml(card: DugoutCard): string {
    const { title, subtitle, lineup } = card;
    const rowHeight = Math.min(MAXIMUM_ROW_HEIGHT_PT, TABLE_HEIGHT_PT / (lineup.battingOrder.length + lineup.bench.length));
    return String(
        html`<!doctype html>
            <html lang="en">
                <head>
                    <meta charset="utf-8" />
                    <meta name="viewport" content="width=device-width" />
                    <title>${title}</title>
                    <style>
                        @page {
                            size: letter;
                            margin: 36pt;
                        }
                        body {
                            margin: 0;
                            font-family: Helvetica, Arial, sans-serif;
                            color: ${palette.navy};
                            print-color-adjust: exact;
                            -webkit-print-color-adjust: exact;
                        }
                        h1,
                        p,
                        td {
                            white-space: nowrap;
                            overflow: hidden;
                            text-overflow: ellipsis;
                        }
                        h1 {
                            margin: 0;
                            font-size: 24pt;
                        }
                        p {
                            margin: 4pt 0 12pt;
                            padding-bottom: 8pt;
                            font-size: 12pt;
                            border-bottom: 3pt solid ${palette.amber};
                        }
                        table {
                            width: 100%;
                            border-collapse: collapse;
                            table-layout: fixed;
                            text-align: center;
                        }
                        th {
                            height: 24pt;
                            font-size: 11pt;
                            color: ${palette.white};
                            background: ${palette.navy};
                        }
                        td {
                            box-sizing: border-box;
                            height: ${rowHeight}pt;
                            padding: 0;
                            font-size: ${rowHeight * 0.4}pt;
                            border: 0.5pt solid ${palette.navyTertiary};
                        }
                        .position {
                            font-weight: bold;
                        }
                        .name {
                            width: 30%;
                            padding-left: 8pt;
                            text-align: left;
                        }
                        .bench {
                            color: ${lightColors.muted};
                            background: ${lightColors.neutralBackground};
                        }
                    </style>
                </head>
                <body>
                    <h1>${title}</h1>
                    <p>${subtitle}</p>
                    <table>
                        <tr>
                            <th>Bats</th>
                            <th>#</th>
                            <th class="name">Player</th>
                            ${lineup.defense.map((_, index) => html`<th>${index + 1}</th>`)}
                        </tr>
                        ${lineup.battingOrder.map((playerId, index) => renderRow(card, playerId, String(index + 1)))}
                        ${lineup.bench.map((playerId) => renderRow(card, playerId, 'Sub'))}
                    </table>
                </body>
            </html>`
    );
}
