CREATE TABLE businesses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The row outlives its owner, so customers can still read their balances and receipts.
    owner_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    category text NOT NULL,
    country text NOT NULL,
    payout_account_ref text UNIQUE,
    payout_connected_at timestamptz,
    suspended_at timestamptz,
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN suspended_at IS NOT NULL THEN 'suspended' WHEN payout_connected_at IS NULL THEN 'pending' ELSE 'active' END
    ) STORED,
    created_at timestamptz NOT NULL
);

ALTER TABLE groups ADD FOREIGN KEY (business_id) REFERENCES businesses;
CREATE INDEX groups_business ON groups (business_id) WHERE business_id IS NOT NULL;

CREATE TABLE charges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    business_id uuid NOT NULL REFERENCES businesses,
    group_id uuid NOT NULL REFERENCES groups,
    customer_id uuid REFERENCES users ON DELETE SET NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    currency text COLLATE "C" NOT NULL,
    description text NOT NULL,
    status text COLLATE "C" NOT NULL CHECK (status IN ('requested', 'paid', 'failed', 'refunded', 'cancelled')),
    provider_order_id text,
    -- Raised by each resend. A failure from an attempt at an earlier request does not fail the charge.
    request_number integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    paid_at timestamptz,
    refunded_at timestamptz
);
CREATE INDEX charges_group ON charges (group_id, seq);
CREATE INDEX charges_group_status ON charges (group_id, status, seq) INCLUDE (currency, amount_minor);
CREATE INDEX charges_takings ON charges (group_id, paid_at) INCLUDE (currency, amount_minor) WHERE status = 'paid';
CREATE INDEX charges_customer ON charges (customer_id, seq);

CREATE TABLE payment_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    charge_id uuid NOT NULL REFERENCES charges,
    request_number integer NOT NULL,
    account_ref text NOT NULL,
    order_id text,
    status text NOT NULL CHECK (
        status IN ('open', 'expired', 'failed', 'succeeded', 'refund_due', 'refunded', 'refund_refused')
    ),
    -- True for the one attempt that paid the charge.
    is_credited boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- When the payment service was last called about this attempt.
    checked_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX payment_attempts_one_credited ON payment_attempts (charge_id) WHERE is_credited;
CREATE INDEX payment_attempts_unresolved ON payment_attempts (checked_at) WHERE status IN ('open', 'refund_due');

CREATE TABLE credit_balances (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses,
    customer_id uuid REFERENCES users ON DELETE SET NULL,
    currency text COLLATE "C" NOT NULL,
    -- The trigger on credit_entries maintains these. charge_minor is net of refunds.
    balance_minor bigint NOT NULL DEFAULT 0 CHECK (balance_minor >= 0),
    charge_minor bigint NOT NULL DEFAULT 0,
    cash_minor bigint NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL,
    UNIQUE (business_id, customer_id, currency)
);
CREATE INDEX credit_balances_customer ON credit_balances (customer_id);

CREATE TABLE credit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    balance_id uuid NOT NULL REFERENCES credit_balances,
    kind text NOT NULL CHECK (kind IN ('charge', 'cash', 'spend', 'refund')),
    delta_minor bigint NOT NULL CHECK (delta_minor <> 0),
    balance_after_minor bigint NOT NULL,
    reason text NOT NULL,
    charge_id uuid REFERENCES charges,
    event_id uuid REFERENCES events ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX credit_entries_balance ON credit_entries (balance_id, seq);
CREATE UNIQUE INDEX credit_entries_one_per_charge ON credit_entries (charge_id) WHERE kind = 'charge';
CREATE UNIQUE INDEX credit_entries_one_per_event ON credit_entries (event_id, balance_id) WHERE event_id IS NOT NULL;

-- A balance changes only with an entry, so it always equals the sum of its ledger.
CREATE FUNCTION apply_credit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE credit_balances SET
        balance_minor = balance_minor + NEW.delta_minor,
        charge_minor = charge_minor + CASE WHEN NEW.kind IN ('charge', 'refund') THEN NEW.delta_minor ELSE 0 END,
        cash_minor = cash_minor + CASE WHEN NEW.kind = 'cash' THEN NEW.delta_minor ELSE 0 END,
        updated_at = NEW.created_at
    WHERE id = NEW.balance_id
    RETURNING balance_minor INTO NEW.balance_after_minor;
    RETURN NEW;
END $$;

CREATE TRIGGER credit_entries_apply BEFORE INSERT ON credit_entries
FOR EACH ROW EXECUTE FUNCTION apply_credit_entry();

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'credit_entries is append-only';
END $$;

CREATE TRIGGER credit_entries_append_only
BEFORE DELETE OR UPDATE OF balance_id, kind, delta_minor, balance_after_minor ON credit_entries
FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();

CREATE TABLE tasks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    title text NOT NULL,
    assignee_id uuid REFERENCES users ON DELETE SET NULL,
    due_at timestamptz,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'doing', 'done'))
);
CREATE INDEX tasks_group ON tasks (group_id, status);
CREATE INDEX tasks_assignee ON tasks (assignee_id);

CREATE TABLE documents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    file_id uuid NOT NULL UNIQUE REFERENCES files ON DELETE CASCADE,
    visible_to text NOT NULL CHECK (visible_to IN ('all', 'staff')),
    created_at timestamptz NOT NULL
);
CREATE INDEX documents_group ON documents (group_id, seq);
CREATE INDEX documents_uploader ON documents (uploader_id);

-- The one event that share_location applies to.
ALTER TABLE memberships ADD COLUMN shared_event_id uuid REFERENCES events ON DELETE SET NULL;
CREATE INDEX memberships_shared_event ON memberships (shared_event_id) WHERE shared_event_id IS NOT NULL;
CREATE INDEX memberships_sharing ON memberships (user_id) WHERE share_location;

-- Only a member's latest position is kept, never a track.
CREATE TABLE live_positions (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX live_positions_user ON live_positions (user_id);

-- The dashboard's log filters. subject_id is the member whom the entry is about, where there is one.
ALTER TABLE log_entries
    ADD COLUMN target_kind text GENERATED ALWAYS AS (split_part(action, '.', 1)) STORED,
    ADD COLUMN subject_id uuid GENERATED ALWAYS AS (
        CASE WHEN action LIKE 'member.%' THEN target_id ELSE (data ->> 'subjectId')::uuid END
    ) STORED;
CREATE INDEX log_entries_kind ON log_entries (group_id, target_kind, seq);
CREATE INDEX log_entries_subject ON log_entries (subject_id, group_id, target_kind, seq);
