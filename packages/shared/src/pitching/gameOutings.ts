import type { Outing } from '../schemas/pitching';
import { getStateBefore, type GameLog } from '../scoring/gameLog';
import type { GamePlayer, GameState } from '../scoring/gameState';
import { isPlaceholderId } from '../scoring/participants';
import type { Workload } from './availability';
import { getCalendarDate } from './calendarDates';

export interface ScheduledGame {
    id: string;
    start: string;
    opponent: string | null;
}

/** A player's totals for a game, from the engine's state or a stored stat line. */
interface BatteryLine {
    playerId: string;
    pitchCount: number;
    lastBatterFirstPitchNumber: number;
    outs: number;
    catcherInnings: number;
}

export function hasWorkload({ pitchCount, outs, catcherInnings }: Workload): boolean {
    return pitchCount + outs + catcherInnings > 0;
}

/** `previousLine` holds what was already counted on an earlier day of a suspended game. */
export function createOuting(game: ScheduledGame, date: string, line: BatteryLine, previousLine?: BatteryLine): Outing {
    const pitchCount = Math.max(0, line.pitchCount - (previousLine?.pitchCount ?? 0));
    const lastBatterPitchCount = line.pitchCount - (line.lastBatterFirstPitchNumber || line.pitchCount);
    return {
        sourceId: game.id,
        isOutside: false,
        teamName: game.opponent ?? '',
        playerId: line.playerId,
        date,
        pitchCount,
        finishingPitchCount: Math.max(0, Math.min(lastBatterPitchCount, pitchCount - 1)),
        outs: line.outs - (previousLine?.outs ?? 0),
        catcherInnings: line.catcherInnings - (previousLine?.catcherInnings ?? 0),
    };
}

function createBatteryLine({ id, pitching, lastBatterFirstPitchNumber, inningsByPosition }: GamePlayer): BatteryLine {
    const { pitchCount, outs } = pitching;
    return { playerId: id, pitchCount, outs, lastBatterFirstPitchNumber, catcherInnings: inningsByPosition.C ?? 0 };
}

function listBatteryLines(state: GameState | null): BatteryLine[] {
    const players = state?.teams[state.ourSide].players ?? [];
    return players.filter(({ id }) => !isPlaceholderId(id)).map(createBatteryLine);
}

/** A game counts on the day of its start, also past midnight. Once resumed, it counts on the day of the resumption. */
export function getGameDate(game: ScheduledGame, timeZone: string, log?: GameLog): string {
    const resumePlays = log?.plays.filter(({ entry }) => entry.kind === 'resume');
    return getCalendarDate(resumePlays?.at(-1)?.ts ?? game.start, timeZone);
}

/** Returns our pitchers' and catchers' outings, one for each part of a game that was suspended and resumed. */
export function computeGameOutings(game: ScheduledGame, timeZone: string, log: GameLog): Outing[] {
    const resumePlays = log.plays.filter(({ entry }) => entry.kind === 'resume');
    const linesByPart = [...resumePlays.map(({ id }) => getStateBefore(log, id)), log.state].map(listBatteryLines);
    return linesByPart
        .flatMap((lines, partIndex) => {
            const date = getCalendarDate(resumePlays[partIndex - 1]?.ts ?? game.start, timeZone);
            const previousLines = linesByPart[partIndex - 1] ?? [];
            const findPreviousLine = (line: BatteryLine): BatteryLine | undefined =>
                previousLines.find(({ playerId }) => playerId === line.playerId);
            return lines.map((line) => createOuting(game, date, line, findPreviousLine(line)));
        })
        .filter(hasWorkload);
}

/** Replaces the server's outings of `game` with those of `log`, which can hold plays that are not sent yet. */
export function replaceGameOutings(outings: readonly Outing[], game: ScheduledGame, timeZone: string, log: GameLog): Outing[] {
    return [...outings.filter(({ sourceId }) => sourceId !== game.id), ...computeGameOutings(game, timeZone, log)];
}
