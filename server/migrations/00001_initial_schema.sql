-- +goose Up
CREATE TABLE accounts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    generation bigint NOT NULL DEFAULT 1,
    -- Cursor of the latest push or wipe, in epoch microseconds.
    cursor     bigint NOT NULL DEFAULT 0,
    -- Sum of records.quota_bytes.
    used_bytes bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE wipes (
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    idempotency_key text NOT NULL,
    PRIMARY KEY (account_id, idempotency_key)
);

-- account_id has no foreign key, which would add a lookup per row: every writer already holds the
-- account's row lock.
CREATE TABLE records (
    account_id        uuid NOT NULL,
    id                uuid NOT NULL,
    cursor            bigint NOT NULL,
    updated_at        bigint NOT NULL,
    -- Length of body; 0 for a tombstone.
    quota_bytes       integer NOT NULL,
    -- Change of quota_bytes in the latest write. RETURNING cannot read the replaced row.
    quota_bytes_delta integer NOT NULL,
    type              text COLLATE "C" NOT NULL,
    device_id         text COLLATE "C" NOT NULL,
    logo_sha256       text,
    -- The record's JSON, exactly as a pull returns it.
    body              text NOT NULL,
    PRIMARY KEY (account_id, id, type)
);
CREATE INDEX records_cursor ON records (account_id, cursor);
CREATE INDEX records_logo ON records (account_id, logo_sha256) WHERE logo_sha256 IS NOT NULL;

-- One row per object in the object store. A row outlives its account until the object is deleted.
CREATE TABLE files (
    object_key   text PRIMARY KEY,
    account_id   uuid NOT NULL,
    sha256       text NOT NULL,
    content_type text NOT NULL,
    state        text NOT NULL CHECK (state IN ('uploading', 'stored', 'discarded')),
    uploaded_at  timestamptz NOT NULL
);
CREATE INDEX files_account_sha256 ON files (account_id, sha256);

-- +goose Down
DROP TABLE files, records, wipes, rate_limits, sign_in_codes, sessions, accounts;
