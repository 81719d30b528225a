import type { PlayEntry, PlayEvent } from '../src/schemas/playEvent';
import { applyPlayEvent } from '../src/scoring/applyPlayEvent';
import { createStartEntry, type GameSetup } from '../src/scoring/createStartEntry';
import { findTeamPlayer, getFieldingSide } from '../src/scoring/gameQueries';
import { INITIAL_GAME_STATE, type GameState, type PlayRecord } from '../src/scoring/gameState';
import type { GameLog } from '../src/scoring/gameLog';
import { getCloseOrderOffer } from '../src/scoring/legalEntries';
import { createChangePitcherEntry, getPitcherChangeOffer, getRunRuleOffer } from '../src/scoring/offers';
import { createPlaceholder } from '../src/scoring/participants';
import { createSampleSetup } from './sampleSetup';
import { createSeededRandom, deriveUuid, type SeededRandom } from './seededRandom';
import { simulatePlay } from './simulatePlay';

const OPPONENT_BATTER_COUNT = 10;
const RELIEF_PITCH_COUNT = 55;
const MEAN_EVENT_INTERVAL_MS = 20_000;

interface SimulationOptions {
    seed: number | string;
    /** Defaults to `createSampleSetup()`. */
    setup?: GameSetup;
    startTime?: Date;
    /** Checked after each event; the simulation stops there if it returns true. */
    shouldStop?: (state: GameState, eventCount: number) => boolean;
    /** Multiplies our batters' chance of a hit. */
    ourHitFactor?: number;
    /** Defaults to UUIDs derived from `seed` and `startTime`. */
    createId?: () => string;
}

function chooseReliever(state: GameState): PlayEntry | null {
    const side = getFieldingSide(state);
    const team = state.teams[side];
    const pitchCount = findTeamPlayer(team, team.defense.P)?.pitching.pitchCount ?? 0;
    if (pitchCount < RELIEF_PITCH_COUNT || state.plateAppearance.pitchCount > 0) return null;
    if (team.defensePlan.length === 0)
        return team.pitcherIds.length < 8 ? createChangePitcherEntry(side, createPlaceholder(team, 'Pitcher')) : null;
    const candidates = team.players.filter(({ id }) => !team.pitcherIds.includes(id));
    const reliever = candidates.find(({ id }) => team.defensePlan.some((defense) => defense.P === id)) ?? candidates[0];
    return reliever ? createChangePitcherEntry(side, reliever) : null;
}

function chooseEntry(state: GameState, random: SeededRandom, ourHitFactor: number): PlayEntry {
    const closeOrderEntry = getCloseOrderOffer(state);
    if (closeOrderEntry && closeOrderEntry.batterCount >= OPPONENT_BATTER_COUNT) return closeOrderEntry;
    return (
        getRunRuleOffer(state)?.entry ??
        getPitcherChangeOffer(state)?.confirmEntry ??
        chooseReliever(state) ??
        simulatePlay(state, random, ourHitFactor)
    );
}

/** Plays a youth game through the engine until it is final. The same options always give the same log. */
export function simulateGame(options: SimulationOptions): GameLog {
    const {
        seed,
        setup = createSampleSetup(),
        startTime = new Date('2026-04-18T17:00:00Z'),
        shouldStop,
        ourHitFactor = 1.15,
        createId,
    } = options;
    const random = createSeededRandom(seed);
    const events: PlayEvent[] = [];
    const plays: PlayRecord[] = [];
    let state = INITIAL_GAME_STATE;
    let timeMs = startTime.getTime();
    do {
        const seq = events.length + 1;
        const entry = seq === 1 ? createStartEntry(setup) : chooseEntry(state, random, ourHitFactor);
        const id = createId?.() ?? deriveUuid(`${seed}:${startTime.getTime()}:${seq}`);
        const playEvent = { ...entry, id, seq, ts: new Date(timeMs).toISOString() };
        const result = applyPlayEvent(state, playEvent);
        if (!result.ok)
            throw new Error(`Simulated event was refused: seed=${seed}, code=${result.code}, event=${JSON.stringify(playEvent)}`);
        state = result.state;
        events.push(playEvent);
        plays.push(result.record);
        timeMs += Math.round(MEAN_EVENT_INTERVAL_MS * (0.5 + random.getNumber()));
    } while (state.status !== 'final' && !shouldStop?.(state, events.length));
    return { events, plays, state };
}
