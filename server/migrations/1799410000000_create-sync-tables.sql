-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purchase_hash text NOT NULL UNIQUE,
  -- The highest stamp_ms among the account's records.
  clock_ms bigint NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL,
  id text NOT NULL,
  stamp_ms bigint NOT NULL,
  -- Not jsonb, which refuses an escaped NUL or lone surrogate in a field this server does not know.
  body json NOT NULL,
  PRIMARY KEY (account_id, kind, id),
  UNIQUE (account_id, stamp_ms)
);

CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

-- Down Migration

DROP TABLE sync_epoch, records, accounts;
