import { access } from './001-access';
import { sync } from './001-sync';
import { packedEntries } from './002-packed-entries';
import { roles } from './002-roles';

export interface Migration {
  name: string;
  statements: string[];
}

/** What signing in needs. Applied when the database is opened, since provisioning takes a sign-in. */
export const ACCESS_MIGRATIONS: Migration[] = [access, roles];

/** The register's tables. `POST /provision` first applies them; from then on, opening the database does. */
export const REGISTER_MIGRATIONS: Migration[] = [sync, packedEntries];
