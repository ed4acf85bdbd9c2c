CREATE TYPE ledger_account AS ENUM (
    'wallet', 'external', 'escrow', 'platform', 'promotion_budgets', 'pending_withdrawals'
);
CREATE TYPE wallet_txn_type AS ENUM (
    'topup', 'payment', 'payout_hold', 'release', 'refund', 'withdraw', 'promotion'
);

-- The sum of a user's entries. The other accounts have no such row, which every payment would have to lock.
CREATE TABLE wallets (
    user_id uuid PRIMARY KEY REFERENCES users,
    balance_minor bigint NOT NULL DEFAULT 0 CONSTRAINT wallets_balance_not_negative CHECK (balance_minor >= 0)
);

CREATE TABLE ledger_entries (
    id uuid PRIMARY KEY,
    transfer_id uuid NOT NULL,
    txn_type wallet_txn_type NOT NULL,
    account ledger_account NOT NULL,
    user_id uuid REFERENCES users CHECK ((user_id IS NOT NULL) = (account = 'wallet')),
    -- The seller for whom escrow holds this amount. Null for the fee.
    payee_id uuid REFERENCES users CHECK (payee_id IS NULL OR account = 'escrow'),
    amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
    currency text NOT NULL,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    title text NOT NULL,
    -- Until this time the amount counts towards the balance, but not towards what can be spent.
    available_at timestamptz CHECK (available_at IS NULL OR account = 'wallet'),
    created_at timestamptz NOT NULL
);
CREATE INDEX ledger_entries_history ON ledger_entries (user_id, created_at, id) WHERE user_id IS NOT NULL;
CREATE INDEX ledger_entries_held ON ledger_entries (user_id, available_at) WHERE available_at IS NOT NULL;
CREATE INDEX ledger_entries_payee ON ledger_entries (payee_id) INCLUDE (amount_minor) WHERE payee_id IS NOT NULL;
CREATE INDEX ledger_entries_subject ON ledger_entries (subject_id, account);

-- One statement inserts all the entries of a transfer.
CREATE FUNCTION apply_ledger_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM new_entries GROUP BY transfer_id HAVING sum(amount_minor) <> 0) THEN
        RAISE check_violation USING MESSAGE = 'the entries of a transfer do not sum to zero',
            CONSTRAINT = 'ledger_transfer_sums_to_zero';
    END IF;
    IF EXISTS (
        SELECT FROM new_entries WHERE currency <> (SELECT currency FROM ledger_entries ORDER BY id LIMIT 1)
    ) THEN
        RAISE check_violation USING MESSAGE = 'an entry is not in the currency of the ledger',
            CONSTRAINT = 'ledger_has_one_currency';
    END IF;
    IF EXISTS (
        SELECT FROM new_entries entry
        WHERE account IN ('escrow', 'promotion_budgets', 'pending_withdrawals') AND amount_minor < 0
          AND (SELECT sum(amount_minor) FROM ledger_entries
               WHERE subject_id = entry.subject_id AND account = entry.account) < 0
    ) THEN
        RAISE check_violation USING MESSAGE = 'an account pays out more than it holds for the subject',
            CONSTRAINT = 'ledger_subject_not_overdrawn';
    END IF;

    -- Creates the missing wallets and locks them all, in id order.
    INSERT INTO wallets (user_id)
    SELECT DISTINCT user_id FROM new_entries WHERE user_id IS NOT NULL ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE SET balance_minor = 0 WHERE false;
    UPDATE wallets SET balance_minor = balance_minor + change.amount_minor
    FROM (SELECT user_id, sum(amount_minor) AS amount_minor FROM new_entries GROUP BY user_id) change
    WHERE wallets.user_id = change.user_id;
    RETURN NULL;
END
$$;
CREATE TRIGGER ledger_entries_inserted AFTER INSERT ON ledger_entries
    REFERENCING NEW TABLE AS new_entries FOR EACH STATEMENT EXECUTE FUNCTION apply_ledger_entries();

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING MESSAGE = format('%s on %s is not allowed', TG_OP, TG_TABLE_NAME),
        CONSTRAINT = 'ledger_is_append_only';
END
$$;
CREATE TRIGGER ledger_entries_changed BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
-- Only apply_ledger_entries() writes a balance.
CREATE TRIGGER wallets_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON wallets
    FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_ledger_change();

CREATE TYPE bank_transfer_kind AS ENUM ('top_up', 'withdrawal');
CREATE TYPE bank_transfer_status AS ENUM ('pending', 'confirmed', 'rejected', 'cancelled');

-- Money that enters or leaves the platform.
CREATE TABLE bank_transfers (
    id uuid PRIMARY KEY,
    kind bank_transfer_kind NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    currency text NOT NULL,
    status bank_transfer_status NOT NULL DEFAULT 'pending',
    reference text NOT NULL UNIQUE,
    -- Null for a withdrawal, and for a top-up that its provider confirmed at once.
    instructions text,
    -- What the top-up is meant to pay for.
    return_to jsonb,
    -- Null for a top-up, and after the account's erasure.
    bank_details jsonb,
    decision_note text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    resolved_at timestamptz CHECK ((resolved_at IS NULL) = (status = 'pending'))
);
CREATE INDEX bank_transfers_user ON bank_transfers (user_id, created_at, id);
CREATE INDEX bank_transfers_queue ON bank_transfers (created_at, id) WHERE status = 'pending';

-- The row type that queries return as BankTransfer.
CREATE VIEW bank_transfer_records AS
SELECT id, kind, user_id, amount_minor, currency, status, reference, instructions, return_to, bank_details,
       decision_note, created_at, resolved_at
FROM bank_transfers;

-- How long a payment that is due at due_at waits for the payer's bank transfers: while one is pending, and for
-- 24 hours after its confirmation. The result is never before due_at or after latest_at.
CREATE FUNCTION extend_payment_deadline(payer_id uuid, due_at timestamptz, latest_at timestamptz)
RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT least(latest_at, greatest(due_at, max(
        CASE status
            WHEN 'pending' THEN latest_at
            WHEN 'confirmed' THEN resolved_at + interval '24 hours'
            ELSE resolved_at
        END
    )))
    FROM bank_transfers WHERE user_id = payer_id AND instructions IS NOT NULL AND created_at < due_at
$$;
