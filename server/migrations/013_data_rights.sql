ALTER TABLE users ADD COLUMN erases_messages boolean NOT NULL DEFAULT false;
CREATE INDEX users_pending_deletion ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- An erased member's address, kept until the confirmation is sent. A job's payload would outlive a failed job.
CREATE TABLE erasure_confirmations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL,
    expires_at timestamptz NOT NULL
);
