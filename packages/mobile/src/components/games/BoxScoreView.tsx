import type { Participant } from '@homestand/shared/schemas/playEvent';
import { createTextContext } from '@homestand/shared/scoring/describePlay';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { getOppositeSide } from '@homestand/shared/scoring/playTypes';
import type { BoxScore, TeamBoxScore } from '@homestand/shared/stats/boxScore';
import {
    BOX_BATTING_COLUMNS,
    BOX_PITCHING_COLUMNS,
    listSeasonBattingColumns,
    type BoxColumn,
} from '@homestand/shared/stats/boxScoreColumns';
import { describeSeasonAverage } from '@homestand/shared/stats/seasonAverage';
import type { BattingLine } from '@homestand/shared/stats/statLines';
import type { ReactNode } from 'react';
import { usePriorBatting } from '../../state/game/usePriorBatting';
import { usePlayers } from '../../state/roster/usePlayers';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { PitcherRestNotice } from '../pitching/PitcherRestNotice';
import { BoxTable, type BoxRow } from './BoxTable';

interface TeamTablesProps {
    team: TeamBoxScore;
    battingColumns: BoxColumn<BattingLine>[];
    battingNote?: string;
    getName: (playerId: string) => string;
}

function TeamTables({ team, battingColumns, battingNote, getName }: TeamTablesProps): ReactNode {
    function createRow<Line extends { player: Participant }>(line: Line): BoxRow<Line> {
        return { name: getName(line.player.id), line };
    }

    return (
        <>
            <SectionHeader title={team.name} />
            <BoxTable
                label={`${team.name} batting`}
                heading="Batting"
                columns={battingColumns}
                rows={[...team.batting.map(createRow), { name: 'Team', line: team.battingTotals, isTotal: true }]}
                note={battingNote}
            />
            {team.pitching.length > 0 && (
                <BoxTable
                    label={`${team.name} pitching`}
                    heading="Pitching"
                    columns={BOX_PITCHING_COLUMNS}
                    rows={team.pitching.map(createRow)}
                />
            )}
        </>
    );
}

/** Our team first. */
export function BoxScoreView({ gameId, log, boxScore }: { gameId: string; log: GameLog; boxScore: BoxScore }): ReactNode {
    const { getName } = createTextContext(log.state, usePlayers().data);
    const priorBatting = usePriorBatting(gameId);
    if (boxScore.status === 'final' && !boxScore.hasPlays) {
        return <EmptyState icon="scoreboard-outline" title="Final score only" message="No plays were scored in this game." />;
    }
    const ourTeam = boxScore[boxScore.ourSide];
    return (
        <>
            <TeamTables
                team={ourTeam}
                battingColumns={listSeasonBattingColumns(ourTeam.batting, priorBatting)}
                battingNote={describeSeasonAverage(priorBatting)}
                getName={getName}
            />
            <PitcherRestNotice eventId={gameId} log={log} />
            <TeamTables team={boxScore[getOppositeSide(boxScore.ourSide)]} battingColumns={BOX_BATTING_COLUMNS} getName={getName} />
        </>
    );
}
