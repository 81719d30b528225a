import styled from '@emotion/styled';
import type { Participant } from '@homestand/shared/schemas/playEvent';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { SIDES } from '@homestand/shared/scoring/playTypes';
import { createTextContext } from '@homestand/shared/scoring/describePlay';
import { computeBoxScore, type BoxScore } from '@homestand/shared/stats/boxScore';
import {
    BOX_BATTING_COLUMNS,
    BOX_PITCHING_COLUMNS,
    listLineScoreColumns,
    type BoxColumn,
} from '@homestand/shared/stats/boxScoreColumns';
import { darkColors, radius, spacing } from '@homestand/shared/theme/tokens';
import { mdiTable } from '@mdi/js';
import { Fragment, type ReactNode } from 'react';
import { overlineText, truncatedText } from '../styles/theme';
import { StatusPanel } from './StatusPanel';

interface StatTableProps<Line> {
    label: string;
    heading: string;
    columns: BoxColumn<Line>[];
    lines: Line[];
    getName: (line: Line) => string;
}

function StatTable<Line>({ label, heading, columns, lines, getName }: StatTableProps<Line>): ReactNode {
    if (lines.length === 0) return null;
    return (
        <TableCard tabIndex={0}>
            <table aria-label={label}>
                <thead>
                    <tr>
                        <th scope="col">{heading}</th>
                        {columns.map((column) => (
                            <th key={column.label} scope="col" title={column.name}>
                                {column.label}
                            </th>
                        ))}
                    </tr>
                </thead>
                <tbody>
                    {lines.map((line, index) => (
                        <tr key={index}>
                            <th scope="row">{getName(line)}</th>
                            {columns.map((column) => (
                                <td key={column.label} data-column={column.label}>
                                    {column.formatValue(line)}
                                </td>
                            ))}
                        </tr>
                    ))}
                </tbody>
            </table>
        </TableCard>
    );
}

function TeamTables({ state, boxScore }: { state: GameState; boxScore: BoxScore }): ReactNode {
    const { getName } = createTextContext(state);
    const getPlayerName = ({ player }: { player: Participant }): string => getName(player.id);
    const sides = boxScore.ourSide === 'away' ? SIDES : [...SIDES].reverse();
    return sides.map((side) => {
        const { name, batting, pitching } = boxScore[side];
        return (
            <Fragment key={side}>
                <TeamHeading>{name}</TeamHeading>
                <StatTable
                    label={`${name} batting`}
                    heading="Batting"
                    columns={BOX_BATTING_COLUMNS}
                    lines={batting}
                    getName={getPlayerName}
                />
                <StatTable
                    label={`${name} pitching`}
                    heading="Pitching"
                    columns={BOX_PITCHING_COLUMNS}
                    lines={pitching}
                    getName={getPlayerName}
                />
            </Fragment>
        );
    });
}

export function BoxScoreTables({ state }: { state: GameState }): ReactNode {
    if (state.status === 'notStarted')
        return <StatusPanel iconPath={mdiTable} title="No box score yet" message="It fills in as the game is played." />;
    const boxScore = computeBoxScore(state);
    const teams = SIDES.map((side) => boxScore[side]);
    return (
        <>
            <StatTable
                label="Line score"
                heading="Team"
                columns={listLineScoreColumns(boxScore)}
                lines={teams}
                getName={({ name }) => name}
            />
            {(boxScore.hasPlays || boxScore.status !== 'final') && <TeamTables state={state} boxScore={boxScore} />}
        </>
    );
}

const TeamHeading = styled.h2({ ...overlineText, marginBottom: -spacing.sm });

const TableCard = styled.div({
    overflowX: 'auto',
    padding: `${spacing.xs}px ${spacing.md}px`,
    borderRadius: radius.card,
    background: darkColors.card,
    table: { width: '100%', borderCollapse: 'collapse', fontSize: '0.875rem', fontVariantNumeric: 'tabular-nums' },
    'th, td': { padding: `${spacing.sm}px 0 ${spacing.sm}px ${spacing.sm}px`, textAlign: 'right' },
    'th:first-of-type': { ...truncatedText, maxWidth: 104, paddingLeft: 0, fontWeight: 600, textAlign: 'left' },
    'table[aria-label="Line score"] td[data-column="R"]': { fontWeight: 600 },
    'td[data-column$="AVG"]': { paddingLeft: spacing.lg },
    'thead th': { ...overlineText, letterSpacing: 0, verticalAlign: 'bottom' },
    'thead th + th': { width: '9%' },
    'tbody tr': { borderTop: `1px solid ${darkColors.border}` },
});
