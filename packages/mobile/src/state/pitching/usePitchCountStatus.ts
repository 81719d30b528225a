import { getPitchCountStatus, type PitchCountStatus } from '@homestand/shared/pitching/pitchCountStatus';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { findPlayer, getPitcherId } from '@homestand/shared/scoring/gameQueries';
import { usePitchingDay } from './usePitchingDay';

/** The current pitcher's count against the limit. Null unless a player of our roster is pitching. */
export function usePitchCountStatus(eventId: string, log: GameLog): PitchCountStatus | null {
    const day = usePitchingDay(eventId, log);
    const pitcher = findPlayer(log.state, getPitcherId(log.state));
    const limits = day?.history.players.find(({ playerId }) => playerId === pitcher?.id)?.limits;
    if (!day || !pitcher || !limits) return null;

    const outings = day.history.outings.filter(({ playerId }) => playerId === pitcher.id);
    const isFacingBatter = log.state.plateAppearance.lastPitcherId === pitcher.id;
    return getPitchCountStatus({ firstName: pitcher.firstName, limits, outings, isFacingBatter }, day.date);
}
