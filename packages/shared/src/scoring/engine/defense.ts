import { FIELD_POSITIONS, type Defense, type FieldPosition } from '../../roster/positions';
import type { EntryOfKind } from '../../schemas/playEvent';
import { findPosition, findTeamPlayer, getFieldingSide } from '../gameQueries';
import type { TeamState } from '../gameState';
import type { Side } from '../playTypes';
import { admitPlayer, type Draft } from './draft';

/** Returns `defense` with each player id mapped; a position mapped to undefined is left empty. */
function mapDefense(defense: Defense, mapPlayerId: (playerId: string) => string | undefined): Defense {
    const mappedDefense: Defense = {};
    for (const position of FIELD_POSITIONS) {
        const playerId = defense[position];
        const mappedId = playerId && mapPlayerId(playerId);
        if (mappedId) mappedDefense[position] = mappedId;
    }
    return mappedDefense;
}

/** Puts `playerId` at `position`. The displaced fielder takes that player's former position, if there was one. */
export function assignPosition(defense: Defense, position: FieldPosition, playerId: string): Defense {
    const displacedId = defense[position];
    return { ...mapDefense(defense, (id) => (id === playerId ? displacedId : id)), [position]: playerId };
}

/** Sets every position but the pitcher's, which only a confirmed change of pitcher may alter. */
function setFielders(team: TeamState, defense: Defense): void {
    const pitcherId = team.defense.P;
    team.defense = { ...assignPosition(defense, 'P', pitcherId), P: pitcherId };
}

export function removeFielder(team: TeamState, playerId: string): void {
    setFielders(
        team,
        mapDefense(team.defense, (id) => (id === playerId ? undefined : id))
    );
    if (team.proposedPitcherId === playerId) team.proposedPitcherId = null;
}

/** The substitute takes over the replaced player's current and planned positions, in innings where the substitute has none. */
export function replaceFielder(team: TeamState, replacedId: string, playerId: string): void {
    const replaceIn = (defense: Defense): Defense =>
        findPosition(defense, playerId) ? defense : mapDefense(defense, (id) => (id === replacedId ? playerId : id));
    team.defensePlan = team.defensePlan.map(replaceIn);
    if (team.defense.P !== replacedId) setFielders(team, replaceIn(team.defense));
}

/**
 * Applies the plan for `inning`, except for its pitcher. Until the change is confirmed, the planned pitcher holds
 * the current pitcher's planned position, so that confirming it yields exactly the plan.
 */
export function applyPlannedDefense(team: TeamState, inning: number): void {
    const plannedDefense = mapDefense(team.defensePlan[inning - 1] ?? {}, (id) =>
        findTeamPlayer(team, id)?.hasLeft === false ? id : undefined
    );
    const { P: plannedPitcherId, ...plannedFielders } = plannedDefense;
    if (Object.keys(plannedFielders).length > 0) setFielders(team, plannedDefense);
    // A pitcher who was relieved early is not proposed again for the rest of the planned stint.
    const isNewStint = plannedPitcherId !== team.defensePlan[inning - 2]?.P;
    team.proposedPitcherId = plannedPitcherId && plannedPitcherId !== team.defense.P && isNewStint ? plannedPitcherId : null;
}

function setPitcher(draft: Draft, side: Side, pitcherId: string): void {
    const team = draft.teams[side];
    const replacedId = team.defense.P;
    team.proposedPitcherId = null;
    draft.lastPlay.replacedPlayerId = replacedId;
    if (pitcherId === replacedId) return;

    team.defense = { ...assignPosition(team.defense, 'P', pitcherId), P: pitcherId };
    if (findTeamPlayer(team, replacedId)?.hasLeft) removeFielder(team, replacedId);
    if (side !== getFieldingSide(draft) || draft.rules.isCoachPitch) return;

    // Rule 9.16(h): at 2-0, 2-1 or three balls, a walk is charged to the replaced pitcher.
    if (draft.balls >= 2 && draft.balls > draft.strikes) draft.plateAppearance.walkPitcherId ??= replacedId;
    // A placed runner is charged to the pitcher who faces the first batter.
    if (!draft.halfInning.hasStarted) draft.runners = draft.runners.map((runner) => ({ ...runner, pitcherId }));
}

/** Naming the current pitcher declines a proposed change. */
export function applyChangePitcher(draft: Draft, { side, player }: EntryOfKind<'changePitcher'>): void {
    admitPlayer(draft.teams[side], player);
    setPitcher(draft, side, player.id);
}

/** `defense` lists only the positions that change. */
export function applyChangeDefense(draft: Draft, { side, defense }: EntryOfKind<'changeDefense'>): void {
    const team = draft.teams[side];
    if (defense.P && defense.P !== team.defense.P) setPitcher(draft, side, defense.P);
    for (const position of FIELD_POSITIONS) {
        const playerId = defense[position];
        if (playerId && position !== 'P') setFielders(team, assignPosition(team.defense, position, playerId));
    }
}
