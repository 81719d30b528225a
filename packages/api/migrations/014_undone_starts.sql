-- A game whose start was undone keeps its row and its log.
ALTER TYPE game_status ADD VALUE 'notStarted';
