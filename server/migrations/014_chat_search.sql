-- Writing the trigram index is half the cost of storing a message, so it has its own table, which a job fills.

CREATE FUNCTION get_search_text(body text)
RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN fold_text_inline(regexp_replace(body, '<@[0-9a-f-]{36}>', '', 'g'));

-- Complete up to each thread's noticed_seq.
CREATE TABLE message_search_texts (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    seq integer NOT NULL,
    search_text text NOT NULL,
    PRIMARY KEY (thread_id, seq)
);
INSERT INTO message_search_texts SELECT thread_id, seq, search_text FROM messages WHERE body <> '';
CREATE INDEX message_search_texts_trigrams ON message_search_texts USING gin (thread_id, search_text gin_trgm_ops)
    -- Every search scans the pending list.
    WITH (gin_pending_list_limit = 512);

ALTER TABLE messages DROP COLUMN search_text;

-- An upsert, while the job never overwrites a row, so an edit wins whichever of the two commits first.
CREATE FUNCTION update_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO message_search_texts VALUES (NEW.thread_id, NEW.seq, get_search_text(NEW.body))
    ON CONFLICT (thread_id, seq) DO UPDATE SET search_text = excluded.search_text;
    RETURN NULL;
END
$$;
CREATE TRIGGER messages_body_changed AFTER UPDATE OF body ON messages
FOR EACH ROW EXECUTE FUNCTION update_search_text();
