// The columns of every stats table, CSV export and PDF. Names and explanations are text that users see.
import { FIELD_POSITIONS, POSITION_NAMES } from '../roster/positions';
import type { DefenseLine } from './playerTotals';
import {
    computeBattingAverage,
    computeEra,
    computeOnBasePercentage,
    computeOps,
    computeSluggingPercentage,
    computeStrikeRate,
    computeWhip,
    formatInningsPitched,
    formatPercentage,
    formatPitchingRate,
    formatRate,
} from './rates';
import { computeWinningPercentage, type TeamRecord } from './record';
import type { BattingLine, PitchingLine } from './statLines';

export interface StatColumn<Line> {
    label: string;
    name: string;
    explanation: string;
    getValue: (line: Line) => number | null;
    formatValue: (line: Line) => string;
    isLowerBetter?: boolean;
    isHiddenWhenZero?: boolean;
}

type ColumnText = [label: string, name: string, explanation: string];

function createColumn<Line, Value extends number | null>(
    [label, name, explanation]: ColumnText,
    getValue: (line: Line) => Value,
    format: (value: Value) => string = String
): StatColumn<Line> {
    return { label, name, explanation, getValue, formatValue: (line) => format(getValue(line)) };
}

function createCountColumn<Key extends string>(key: Key, ...text: ColumnText): StatColumn<Record<Key, number>> {
    return createColumn(text, (line: Record<Key, number>) => line[key]);
}

export const GAME_COUNT_COLUMN = createCountColumn('gameCount', 'G', 'Games', 'Games the player took part in.');

export const GAMES_PITCHED_COLUMN = createCountColumn('gameCount', 'G', 'Games pitched', 'Games in which the player pitched.');

export const BATTING_COLUMNS = {
    pa: createCountColumn('pa', 'PA', 'Plate appearances', 'Every finished turn at bat, however it ended.'),
    ab: createCountColumn('ab', 'AB', 'At bats', 'Turns at bat, leaving out walks, sacrifices and being hit by a pitch.'),
    r: createCountColumn('r', 'R', 'Runs', 'Times the player came around to score.'),
    h: createCountColumn('h', 'H', 'Hits', 'Singles, doubles, triples and home runs together.'),
    doubles: createCountColumn('doubles', '2B', 'Doubles', 'Hits that got the batter to second base.'),
    triples: createCountColumn('triples', '3B', 'Triples', 'Hits that got the batter to third base.'),
    hr: createCountColumn('hr', 'HR', 'Home runs', 'Hits that got the batter all the way home.'),
    rbi: createCountColumn('rbi', 'RBI', 'Runs batted in', 'Runs that scored because of the batter’s turn.'),
    bb: createCountColumn('bb', 'BB', 'Walks', 'Free trips to first base after four balls.'),
    so: createCountColumn('so', 'SO', 'Strikeouts', 'Turns that ended on a third strike.'),
    hbp: createCountColumn('hbp', 'HBP', 'Hit by pitch', 'Free trips to first base after being hit by a pitch.'),
    sf: createCountColumn('sf', 'SF', 'Sacrifice flies', 'Fly balls that were caught but let a teammate score.'),
    sb: createCountColumn('sb', 'SB', 'Stolen bases', 'Bases taken by running during a pitch.'),
    cs: createCountColumn('cs', 'CS', 'Caught stealing', 'Times tagged out while trying to steal a base.'),
    avg: createColumn(
        ['AVG', 'Batting average', 'Hits divided by at bats. An average of .300 is 3 hits in every 10.'],
        computeBattingAverage,
        formatRate
    ),
    obp: createColumn(
        [
            'OBP',
            'On-base percentage',
            'How often the batter gets on by a hit, a walk or being hit by a pitch. .500 is half the time.',
        ],
        computeOnBasePercentage,
        formatRate
    ),
    slg: createColumn(
        ['SLG', 'Slugging percentage', 'Bases per at bat. A single counts 1, a double 2, a triple 3 and a home run 4.'],
        computeSluggingPercentage,
        formatRate
    ),
    ops: createColumn(
        ['OPS', 'On-base plus slugging', 'Getting on base and hitting for power, added into one number.'],
        computeOps,
        formatRate
    ),
} satisfies Record<string, StatColumn<BattingLine>>;

export const PITCHING_COLUMNS = {
    ip: createColumn(
        ['IP', 'Innings pitched', 'The digit after the dot counts outs, so 3.2 is three innings and two outs.'],
        ({ outs }: PitchingLine) => outs,
        formatInningsPitched
    ),
    bf: createCountColumn('battersFaced', 'BF', 'Batters faced', 'Batters who finished a turn against this pitcher.'),
    h: createCountColumn('h', 'H', 'Hits allowed', 'Hits by the other team against this pitcher.'),
    r: createCountColumn('r', 'R', 'Runs allowed', 'Runs scored by runners who got on against this pitcher.'),
    er: createCountColumn('er', 'ER', 'Earned runs', 'Runs that would have scored even without errors or passed balls.'),
    bb: createCountColumn('bb', 'BB', 'Walks allowed', 'Batters who went to first base on four balls.'),
    so: createCountColumn('so', 'SO', 'Strikeouts', 'Batters the pitcher struck out.'),
    hbp: createCountColumn('hbp', 'HBP', 'Batters hit', 'Batters who were hit by a pitch.'),
    pitchCount: createCountColumn('pitchCount', 'P', 'Pitches', 'Every pitch thrown to a batter.'),
    strikeRate: createColumn(
        ['S%', 'Strike rate', 'The share of pitches that were strikes, counting fouls and balls put in play.'],
        computeStrikeRate,
        formatPercentage
    ),
} satisfies Record<string, StatColumn<PitchingLine>>;

export function createEraColumn(inningsPerGame: number): StatColumn<PitchingLine> {
    const explanation = `Earned runs allowed in a full game of ${inningsPerGame} innings. Lower is better.`;
    const getEra = (line: PitchingLine): number | null => computeEra(line, inningsPerGame);
    return { ...createColumn(['ERA', 'Earned run average', explanation], getEra, formatPitchingRate), isLowerBetter: true };
}

export const WHIP_COLUMN: StatColumn<PitchingLine> = {
    ...createColumn(
        ['WHIP', 'Walks and hits per inning', 'How many batters get on by a walk or a hit each inning. Lower is better.'],
        computeWhip,
        formatPitchingRate
    ),
    isLowerBetter: true,
};

export const FIELDING_COLUMNS: StatColumn<DefenseLine>[] = [
    createCountColumn('po', 'PO', 'Putouts', 'Outs the fielder finished, by a catch, a tag or stepping on a base.'),
    createCountColumn('a', 'A', 'Assists', 'Throws that helped a teammate make an out.'),
    createCountColumn('e', 'E', 'Errors', 'Plays that got away and let a batter or runner move up.'),
];

export const POSITION_COLUMNS: StatColumn<DefenseLine>[] = FIELD_POSITIONS.map((position) => {
    const name = `Innings at ${POSITION_NAMES[position].toLowerCase()}`;
    const getInningCount = ({ inningsByPosition }: DefenseLine): number => inningsByPosition[position] ?? 0;
    const column = createColumn([position, name, 'An inning counts once the player is there for one pitch.'], getInningCount);
    return { ...column, isHiddenWhenZero: true };
});

export const RECORD_COLUMNS: StatColumn<TeamRecord>[] = [
    createCountColumn('wins', 'W', 'Wins', 'Finished games the team won. Scrimmages don’t count.'),
    createCountColumn('losses', 'L', 'Losses', 'Finished games the team lost. Scrimmages don’t count.'),
    createCountColumn('ties', 'T', 'Ties', 'Finished games that ended even.'),
    createColumn(
        ['PCT', 'Winning percentage', 'The share of games won. A tie counts as half a win.'],
        computeWinningPercentage,
        formatRate
    ),
];
