-- The member left the event's own thread after this answer, so the answer no longer makes them a member of it.
ALTER TABLE rsvps ADD COLUMN has_left_thread boolean NOT NULL DEFAULT false;

-- Incremented by each write, so that a cached public results page is not served after a change.
ALTER TABLE tournaments ADD COLUMN revision integer NOT NULL DEFAULT 0;
