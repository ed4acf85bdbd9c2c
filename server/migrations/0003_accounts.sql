-- A sign-up is stored whether or not its email has an account, so that sign-in cannot tell the two apart.
CREATE TABLE sign_ups (
    email text PRIMARY KEY,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    terms_accepted_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TYPE email_code_purpose AS ENUM ('confirm_email', 'reset_password');

CREATE TABLE email_codes (
    email text NOT NULL,
    purpose email_code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

-- Revoking a login session deletes its row.
CREATE TABLE login_sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_name text,
    refresh_generation integer NOT NULL DEFAULT 0,
    refreshed_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX login_sessions_account_id ON login_sessions (account_id);
CREATE INDEX login_sessions_refreshed_at ON login_sessions (refreshed_at);
