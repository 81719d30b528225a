// Translates between the reference games' JSON format and the engine's. It holds no baseball logic.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Defense, FieldPosition } from '../src/roster/positions';
import type { Advance, Participant, PlayEntry, PlayEvent, StartEntry, TeamSnapshot } from '../src/schemas/playEvent';
import { SIDES, type PitchType, type ResultType, type Side } from '../src/scoring/playTypes';
import { getPresetRules } from '../src/scoring/rulePresets';
import type { BoxScore } from '../src/stats/boxScore';
import { deriveUuid } from './seededRandom';

type ReferenceSubstitution = {
    kind: 'sub';
    team: Side;
    playerId: string;
    battingSlot: number | null;
    position: FieldPosition | 'DH' | 'PH' | 'PR';
};
type ReferenceEntry =
    | { kind: 'pitch'; pitch: PitchType }
    | { kind: 'result'; result: ResultType; fielders: number[]; errors: number[]; advances: Advance[] }
    | { kind: 'runner'; errors: number[]; advances: Advance[] }
    | { kind: 'foulFlyError'; errors: number[] }
    | ReferenceSubstitution;

interface ReferenceBoxScore {
    lineScore: Record<Side, number[]>;
    errors: Record<Side, number>;
    batting: Record<string, Record<string, number>>;
    pitching: Record<string, Record<string, number>>;
}

export interface ReferenceGame {
    gameId: string;
    innings: number;
    extraInningRunnerBase: number | null;
    teams: Record<Side, { battingOrder: string[]; defense: Defense }>;
    entries: ReferenceEntry[];
    expected: ReferenceBoxScore;
}

const START_TIME_MS = Date.UTC(2024, 3, 1, 17);
const EVENT_INTERVAL_MS = 20_000;

export function readReferenceGames(directory: string): ReferenceGame[] {
    const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
    return fileNames.sort().map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as ReferenceGame);
}

function createPlayer(id: string): Participant {
    return { id, firstName: id, lastInitial: '', jersey: null };
}

function convertTeam(game: ReferenceGame, side: Side): TeamSnapshot {
    const { battingOrder, defense } = game.teams[side];
    const substituteIds = game.entries.flatMap((entry) => (entry.kind === 'sub' && entry.team === side ? [entry.playerId] : []));
    const playerIds = new Set([...battingOrder, ...Object.values(defense), ...substituteIds]);
    return { name: side, players: [...playerIds].map(createPlayer), battingOrder, isOrderOpen: false, defensePlan: [defense] };
}

function convertStart(game: ReferenceGame): StartEntry {
    const rules = {
        ...getPresetRules('18U'),
        innings: game.innings,
        extraInningRunnerBase: game.extraInningRunnerBase,
        runRules: [],
    };
    return { kind: 'start', rules, ourSide: 'home', teams: { away: convertTeam(game, 'away'), home: convertTeam(game, 'home') } };
}

/** One reference substitution is a change to the order, a change of position, or both. Updates `battingOrder`. */
function convertSubstitution(
    { team: side, playerId, battingSlot, position }: ReferenceSubstitution,
    battingOrder: string[]
): PlayEntry[] {
    const entries: PlayEntry[] = [];
    if (battingSlot !== null && battingOrder[battingSlot - 1] !== playerId) {
        battingOrder[battingSlot - 1] = playerId;
        entries.push({ kind: 'substitution', side, player: createPlayer(playerId), battingIndex: battingSlot - 1 });
    }
    if (position !== 'DH' && position !== 'PH' && position !== 'PR')
        entries.push({ kind: 'changeDefense', side, defense: { [position]: playerId } });
    return entries;
}

/** The reference format lists a result and a dropped foul fly after their pitch; the engine's entries include it. */
function popPitch(entries: PlayEntry[]): PitchType {
    const entry = entries.pop();
    if (entry?.kind !== 'pitch') throw new Error(`Expected a pitch at entry index ${entries.length}, found kind=${entry?.kind}`);
    return entry.pitch;
}

/** Consecutive reference substitutions are simultaneous. The engine needs the new pitcher before the old one moves to the field. */
function appendSubstitutionEntry(entries: PlayEntry[], entry: PlayEntry): void {
    let index = entries.length;
    if (entry.kind === 'changeDefense' && entry.defense.P) {
        while (isFieldingChange(entries[index - 1])) index -= 1;
    }
    entries.splice(index, 0, entry);
}

function isFieldingChange(entry: PlayEntry | undefined): boolean {
    return entry?.kind === 'substitution' || (entry?.kind === 'changeDefense' && !entry.defense.P);
}

export function convertToPlayEvents(game: ReferenceGame): PlayEvent[] {
    const battingOrders = { away: [...game.teams.away.battingOrder], home: [...game.teams.home.battingOrder] };
    const entries: PlayEntry[] = [convertStart(game)];
    for (const entry of game.entries) {
        if (entry.kind === 'sub')
            convertSubstitution(entry, battingOrders[entry.team]).forEach((item) => appendSubstitutionEntry(entries, item));
        else if (entry.kind === 'result') entries.push({ ...entry, pitch: popPitch(entries) });
        else if (entry.kind === 'foulFlyError') entries.push({ kind: 'pitch', pitch: popPitch(entries), errors: entry.errors });
        else entries.push(entry);
    }
    return entries.map((entry, index) => ({
        ...entry,
        id: deriveUuid(`${game.gameId}:${index}`),
        seq: index + 1,
        ts: new Date(START_TIME_MS + index * EVENT_INTERVAL_MS).toISOString(),
    }));
}

export function convertToReferenceBoxScore(boxScore: BoxScore): ReferenceBoxScore {
    const getRuns = (side: Side): number[] => boxScore[side].lineScore.filter((cell) => typeof cell === 'number');
    const battingRows = SIDES.flatMap((side) => boxScore[side].batting);
    const pitchingRows = SIDES.flatMap((side) => boxScore[side].pitching);
    return {
        lineScore: { away: getRuns('away'), home: getRuns('home') },
        errors: { away: boxScore.away.errors, home: boxScore.home.errors },
        batting: Object.fromEntries(
            battingRows.map(({ player, ab, r, h, doubles, triples, hr, rbi, bb, hbp, sf, sh, so, sb, cs }) => [
                player.id,
                { ab, r, h, doubles, triples, hr, rbi, bb, hbp, sf, sh, so, sb, cs },
            ])
        ),
        pitching: Object.fromEntries(
            pitchingRows.map(({ player, outs, h, r, er, bb, so, battersFaced, pitchCount }) => [
                player.id,
                { outs, h, r, er, bb, so, battersFaced, pitchCount },
            ])
        ),
    };
}
