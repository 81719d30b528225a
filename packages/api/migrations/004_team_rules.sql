-- A team without a row plays by its age group's preset.
CREATE TABLE team_rules (
    team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
    rules jsonb NOT NULL
);
