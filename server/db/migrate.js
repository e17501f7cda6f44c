import { Migrator } from 'kysely';
import { initialSchema } from './migrations/001-initial-schema.js';

/** A released migration is never edited: add the next number. */
const MIGRATIONS = { '001-initial-schema': initialSchema };

export const migrate = async (kysely, dialect) => {
    const entries = Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (db) => up(db, dialect) }]);
    const provider = { getMigrations: async () => Object.fromEntries(entries) };
    const { error } = await new Migrator({ db: kysely, provider }).migrateToLatest();
    if (error) throw error;
};
