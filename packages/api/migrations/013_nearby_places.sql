-- Finds the parks and schools around a position, so that a common word need not rank every place that has it.
CREATE INDEX ON places (lat, lng) WHERE kind IN ('park', 'school');
