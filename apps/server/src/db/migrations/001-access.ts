import type { Generated } from 'kysely';

export interface AccessTables {
  signing_secret: { secret: string };
  nonces: { nonce: string; expires_at: Date };
  people: { id: string; name: string; signed_in_at: Date; revoked: Generated<boolean> };
  sessions: {
    id: string;
    person_id: string;
    app_role: 'Admin' | 'Member' | null;
    refresh_hash: string;
    previous_hash: string | null;
    expires_at: Date;
  };
}

export const access = {
  name: '001-access',
  statements: [
    'CREATE TABLE signing_secret (only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row), secret text NOT NULL)',
    'CREATE TABLE nonces (nonce text PRIMARY KEY, expires_at timestamptz NOT NULL)',
    'CREATE INDEX nonces_by_expiry ON nonces (expires_at)',
    `CREATE TABLE people (
      id text PRIMARY KEY,
      name text NOT NULL,
      signed_in_at timestamptz NOT NULL,
      revoked boolean NOT NULL DEFAULT false
    )`,
    `CREATE TABLE sessions (
      id text PRIMARY KEY,
      person_id text NOT NULL REFERENCES people,
      app_role text,
      refresh_hash text NOT NULL UNIQUE,
      previous_hash text UNIQUE,
      expires_at timestamptz NOT NULL
    )`,
    'CREATE INDEX sessions_by_expiry ON sessions (expires_at)',
  ],
};
