-- Players that a parent asked to be linked to, until staff approve or decline.
ALTER TABLE memberships ADD COLUMN requested_player_ids uuid[] NOT NULL DEFAULT '{}';

-- The recipient is a phone number in E.164 (sign-in) or an e-mail address (password reset).
CREATE TABLE verification_codes (
    recipient text PRIMARY KEY,
    code_hash text NOT NULL,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL
);

CREATE UNLOGGED TABLE rate_limits (
    key_hash text PRIMARY KEY,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
