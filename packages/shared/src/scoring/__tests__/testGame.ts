import { deriveUuid } from '../../../dev/seededRandom';
import { FIELD_POSITIONS, type Defense } from '../../roster/positions';
import type { GameRules } from '../../schemas/gameRules';
import type { Advance, LogEntry, Participant, ResultEntry } from '../../schemas/playEvent';
import { computeBoxScore, type BoxScore } from '../../stats/boxScore';
import { createPitchEntry, createResultEntry, createRunnerEntry } from '../createEntries';
import { createStartEntry, type TeamSetup } from '../createStartEntry';
import { appendPlayEvents, createPlayEvent, createUndoEntry, EMPTY_GAME_LOG, type AppendResult, type GameLog } from '../gameLog';
import { findPlayer, getBatterId } from '../gameQueries';
import type { GamePlayer, GameState } from '../gameState';
import { createChangePitcherEntry } from '../offers';
import type { AdvanceReason, PitchType, ResultType } from '../playTypes';
import type { RefusalCode } from '../refusals';
import { getPresetRules } from '../rulePresets';

export const START_TIME = '2026-04-18T17:00:00.000Z';

export function createTestPlayer(id: string): Participant {
    return { id, firstName: id.toUpperCase(), lastInitial: '', jersey: null };
}

/** Player `${prefix}n` bats nth and plays position number n. */
export function createTestDefense(prefix: string): Defense {
    return Object.fromEntries(FIELD_POSITIONS.slice(0, 9).map((position, index) => [position, `${prefix}${index + 1}`]));
}

/** Players 1 to 9 start; 10 and 11 are on the bench. */
function createTestTeam(name: string, prefix: string): TeamSetup {
    const players = Array.from({ length: 11 }, (_, index) => createTestPlayer(`${prefix}${index + 1}`));
    return { name, players, battingOrder: players.slice(0, 9).map(({ id }) => id), defensePlan: [createTestDefense(prefix)] };
}

export function createSafeAdvance(from: number, to: number, details: Partial<Advance> = {}): Advance {
    return { from, to, out: false, ...details };
}

export function createOutAdvance(from: number, to: number, details: Partial<Advance> = {}): Advance {
    return { from, to, out: true, ...details };
}

/** A 12U game of the Otters (players a1 to a11) at our Hawks (h1 to h11). */
export class TestGame {
    log: GameLog = EMPTY_GAME_LOG;

    constructor(rules: Partial<GameRules> = {}, teams: { away?: Partial<TeamSetup>; home?: Partial<TeamSetup> } = {}) {
        const ourTeam = { ...createTestTeam('Hawks', 'h'), ...teams.home };
        const opponent = { ...createTestTeam('Otters', 'a'), ...teams.away };
        this.append(createStartEntry({ rules: { ...getPresetRules('12U'), ...rules }, ourSide: 'home', ourTeam, opponent }));
    }

    get state(): GameState {
        return this.log.state;
    }

    get boxScore(): BoxScore {
        return computeBoxScore(this.state);
    }

    get batterId(): string {
        return getBatterId(this.state);
    }

    /** Base to player id. */
    get bases(): Record<number, string> {
        return Object.fromEntries(this.state.runners.map(({ base, playerId }) => [base, playerId]));
    }

    get lastPlayId(): string {
        return this.state.lastPlay!.id;
    }

    getPlayer(playerId: string): GamePlayer {
        return findPlayer(this.state, playerId)!;
    }

    tryAppend(entry: LogEntry): AppendResult {
        const id = deriveUuid(`event:${this.log.events.length}`);
        return appendPlayEvents(this.log, [createPlayEvent(this.log, entry, { id, ts: START_TIME })]);
    }

    getRefusalCode(entry: LogEntry): RefusalCode | null {
        const result = this.tryAppend(entry);
        return result.ok ? null : result.code;
    }

    append(entry: LogEntry): this {
        const result = this.tryAppend(entry);
        if (!result.ok) throw new Error(`Entry was refused: code=${result.code}, entry=${JSON.stringify(entry)}`);
        this.log = result.log;
        return this;
    }

    recordPitches(...pitches: Exclude<PitchType, 'inPlay'>[]): this {
        for (const pitch of pitches) this.append(createPitchEntry(this.state, pitch));
        return this;
    }

    recordResults(...results: ResultType[]): this {
        for (const result of results) this.recordResult(result);
        return this;
    }

    recordResult(result: ResultType, overrides: Partial<ResultEntry> = {}): this {
        return this.append({ ...createResultEntry(this.state, result), ...overrides });
    }

    recordFieldersChoice(outBase: number): this {
        return this.append(createResultEntry(this.state, 'fieldersChoice', [outBase]));
    }

    recordRunnerPlay(reason: AdvanceReason, base?: number): this {
        return this.append(createRunnerEntry(this.state, reason, base));
    }

    /** Plays one half-inning for each item of `runCounts`: that many home runs, then three outs. */
    recordHalves(...runCounts: number[]): this {
        for (const runCount of runCounts)
            this.recordResults(...Array<ResultType>(runCount).fill('homeRun'), 'flyout', 'flyout', 'flyout');
        return this;
    }

    changeHomePitcher(playerId: string): this {
        return this.append(createChangePitcherEntry('home', createTestPlayer(playerId)));
    }

    undoLastEntry(): this {
        return this.append(createUndoEntry(this.log)!);
    }
}
