import type { PlayEntry, PlayEvent } from '../schemas/playEvent';
import { applyAdjustPitchCount, applyAdjustSituation } from './engine/adjustments';
import { applyAddBatter, applyCloseOrder, applyRemovePlayer, applySubstitution, replaceRunner } from './engine/battingOrder';
import { applyChangeDefense, applyChangePitcher, applyPlannedDefense, removeFielder } from './engine/defense';
import { admitPlayer, createDraft, setInningRuns, updatePlayer, type Draft } from './engine/draft';
import { applyReopen, applyStart, endGame, endHalf } from './engine/gameFlow';
import { applyAutomaticOut, applyMovement, applyPitch } from './engine/plays';
import { findRunner, getBattingTeam, getFieldingSide } from './gameQueries';
import type { GameState, Play, PlayRecord } from './gameState';
import { createParticipant } from './participants';
import { getOppositeSide } from './playTypes';
import type { RefusalCode } from './refusals';
import { validateEntry } from './validateEntry';

type ApplyResult = { ok: true; state: GameState; record: PlayRecord } | { ok: false; code: RefusalCode };

function applyEntry(draft: Draft, entry: PlayEntry): void {
    switch (entry.kind) {
        case 'start':
            return applyStart(draft, entry);
        case 'pitch':
            return applyPitch(draft, entry);
        case 'result':
        case 'runner':
            return applyMovement(draft, entry);
        case 'automaticOut':
            return applyAutomaticOut(draft);
        case 'substitution':
            return applySubstitution(draft, entry);
        case 'courtesyRunner':
            admitPlayer(getBattingTeam(draft), entry.player);
            return replaceRunner(draft, findRunner(draft, entry.base)?.playerId ?? '', entry.player.id);
        case 'addBatter':
            return applyAddBatter(draft, entry);
        case 'removePlayer':
            return applyRemovePlayer(draft, entry);
        case 'setBatter':
            getBattingTeam(draft).battingIndex = entry.battingIndex;
            draft.plateAppearance.strikeoutBatterId = null;
            return;
        case 'closeOrder':
            return applyCloseOrder(draft, entry);
        case 'editPlayer':
            return updatePlayer(draft.teams[entry.side], entry.player.id, () => createParticipant(entry.player));
        case 'changePitcher':
            return applyChangePitcher(draft, entry);
        case 'changeDefense':
            return applyChangeDefense(draft, entry);
        case 'changeDefensePlan':
            draft.teams[entry.side].defensePlan = entry.defensePlan;
            if (entry.side === getFieldingSide(draft) && !draft.halfInning.hasStarted)
                applyPlannedDefense(draft.teams[entry.side], draft.inning);
            return;
        case 'changeRules':
            draft.rules = entry.rules;
            for (const team of Object.values(draft.teams)) {
                if (entry.rules.fielderCount < 10 && team.defense.SF) removeFielder(team, team.defense.SF);
            }
            return;
        case 'swapSides':
            draft.teams = { away: draft.teams.home, home: draft.teams.away };
            draft.ourSide = getOppositeSide(draft.ourSide);
            return;
        case 'adjustSituation':
            return applyAdjustSituation(draft, entry);
        case 'adjustScore':
            return setInningRuns(draft.teams[entry.side], entry.inning, entry.runs);
        case 'adjustPitchCount':
            return applyAdjustPitchCount(draft, entry);
        case 'endHalf':
            return endHalf(draft, 'manual');
        case 'endGame':
            return endGame(draft, entry.reason, entry.forfeitingSide);
        case 'finalScore':
            draft.teams.away.runs = entry.away;
            draft.teams.home.runs = entry.home;
            return endGame(draft, 'finalScore');
        case 'suspend':
            draft.status = 'suspended';
            return;
        case 'resume':
            draft.status = 'live';
            return;
        case 'reopen':
            return applyReopen(draft);
    }
}

export function applyPlay(state: GameState, play: Play): ApplyResult {
    const code = validateEntry(state, play.entry);
    if (code) return { ok: false, code };
    const draft = createDraft(state, play);
    applyEntry(draft, play.entry);
    draft.lastPlay.scoreAfter = { away: draft.teams.away.runs, home: draft.teams.home.runs };
    return { ok: true, state: draft, record: draft.lastPlay };
}

/**
 * Returns the state after `playEvent` without mutating `state`. An undo or a correction needs the whole log and is
 * refused with `replayRequired`; `appendPlayEvents` accepts every kind.
 */
export function applyPlayEvent(state: GameState, playEvent: PlayEvent): ApplyResult {
    const { id, ts, seq, ...entry } = playEvent;
    if (entry.kind === 'undo' || entry.kind === 'correction') return { ok: false, code: 'replayRequired' };
    return applyPlay(state, { id, ts, entry });
}
