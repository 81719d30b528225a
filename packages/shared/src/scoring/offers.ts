// Decisions that the engine proposes and the scorer confirms by appending the returned entry.
import type { EntryOfKind, Participant } from '../schemas/playEvent';
import { findPlayer, getFieldingSide } from './gameQueries';
import type { GameState } from './gameState';
import { createParticipant } from './participants';
import type { Side } from './playTypes';

const MS_PER_MINUTE = 60_000;

interface RunRuleOffer {
    leadingSide: Side;
    lead: number;
    /** The rule that applies. */
    rule: { inning: number; lead: number };
    entry: EntryOfKind<'endGame'>;
}

interface PitcherChangeOffer {
    player: Participant;
    confirmEntry: EntryOfKind<'changePitcher'>;
    declineEntry: EntryOfKind<'changePitcher'>;
}

export function createChangePitcherEntry(side: Side, player: Participant): EntryOfKind<'changePitcher'> {
    return { kind: 'changePitcher', side, player: createParticipant(player) };
}

/** The rule applies once the trailing team has batted in its inning: between innings, or in the bottom half if home leads. */
export function getRunRuleOffer({ status, teams, rules, inning, half, halfInning }: GameState): RunRuleOffer | null {
    const leadingSide = teams.home.runs > teams.away.runs ? 'home' : 'away';
    const lead = Math.abs(teams.home.runs - teams.away.runs);
    const isDecisionPoint = half === 'top' ? !halfInning.hasStarted : leadingSide === 'home';
    const trailingTeamInningCount = half === 'top' ? inning - 1 : inning;
    const rule = rules.runRules.find((candidate) => trailingTeamInningCount >= candidate.inning && lead >= candidate.lead);
    return status === 'live' && isDecisionPoint && rule
        ? { leadingSide, lead, rule, entry: { kind: 'endGame', reason: 'runRule' } }
        : null;
}

/** Once the time limit has passed since the first pitch, no new inning starts, and a leading home team need not bat. */
export function getTimeLimitOffer(state: GameState, nowMs: number): EntryOfKind<'endGame'> | null {
    const { status, rules, firstPitchAt, half, halfInning, teams } = state;
    if (status !== 'live' || rules.timeLimitMinutes === null || firstPitchAt === null) return null;
    const hasExpired = nowMs - Date.parse(firstPitchAt) >= rules.timeLimitMinutes * MS_PER_MINUTE;
    const isDecisionPoint = half === 'top' ? !halfInning.hasStarted : teams.home.runs > teams.away.runs;
    return hasExpired && isDecisionPoint ? { kind: 'endGame', reason: 'timeLimit' } : null;
}

/** Returns the change of pitcher that the defense plan has for this inning, until it is confirmed or declined. */
export function getPitcherChangeOffer(state: GameState): PitcherChangeOffer | null {
    const side = getFieldingSide(state);
    const proposedPitcher = findPlayer(state, state.teams[side].proposedPitcherId);
    const currentPitcher = findPlayer(state, state.teams[side].defense.P);
    if (state.status !== 'live' || !proposedPitcher || !currentPitcher) return null;
    const confirmEntry = createChangePitcherEntry(side, proposedPitcher);
    return { player: confirmEntry.player, confirmEntry, declineEntry: createChangePitcherEntry(side, currentPitcher) };
}
