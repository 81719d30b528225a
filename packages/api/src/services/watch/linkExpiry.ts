import { sql, type RawBuilder } from 'kysely';

// SQL fragments. Expiry is derived at read time, so it follows a moved game without any write.

export const LINK_GRACE_PERIOD_MS = 24 * 3_600_000;
const GRACE_PERIOD = sql.raw(`interval '${LINK_GRACE_PERIOD_MS} milliseconds'`);

/** A finished game stays on a team link for this long, unless another game goes live. */
const FINAL_DISPLAY_PERIOD = sql.raw(`interval '2 hours'`);

/**
 * The scheduled end of the row in `events`, or its last play if the game ran long. Corrections, and plays entered after
 * the grace period, do not count, so that editing an old game cannot revive an expired link.
 */
const GAME_END = sql`GREATEST(events."end", (
    SELECT ts FROM play_events
    WHERE play_events.game_id = events.id AND kind NOT IN ('correction', 'undo') AND ts < events."end" + ${GRACE_PERIOD}
    ORDER BY seq DESC LIMIT 1
))`;

/** The expiry of the row in `watch_links`. */
export const LINK_EXPIRY = sql<string>`COALESCE(
    watch_links.expires_at,
    (SELECT ${GAME_END} + ${GRACE_PERIOD} FROM events WHERE events.id = watch_links.game_id)
)`;

export function isLinkValid(now: Date): RawBuilder<boolean> {
    return sql`(NOT watch_links.revoked AND ${LINK_EXPIRY} > ${now})`;
}

/** The game that the row in `watch_links` exposes: its own, or else the team's live game, latest begun game or next game. */
export function selectExposedGameId(now: Date): RawBuilder<string | null> {
    return sql`COALESCE(watch_links.game_id, (
        SELECT id FROM events
        WHERE events.team_id = watch_links.team_id AND type IN ('game', 'scrimmage') AND status <> 'cancelled'
            AND ${GAME_END} + CASE status WHEN 'live' THEN ${GRACE_PERIOD} ELSE ${FINAL_DISPLAY_PERIOD} END > ${now}
        ORDER BY status = 'live' DESC, CASE WHEN start <= ${now} THEN start END DESC NULLS LAST, start
        LIMIT 1
    ))`;
}
