CREATE TABLE files (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    purpose text NOT NULL,
    type text NOT NULL CHECK (type IN ('image', 'document')),
    name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    width integer,
    height integer,
    -- False until a record refers to the file. Unclaimed uploads expire.
    is_claimed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX files_owner ON files (owner_id);
CREATE INDEX files_unclaimed ON files (created_at) WHERE NOT is_claimed;

ALTER TABLE users ADD FOREIGN KEY (photo_file_id) REFERENCES files ON DELETE SET NULL;
CREATE INDEX users_photo ON users (photo_file_id) WHERE photo_file_id IS NOT NULL;
