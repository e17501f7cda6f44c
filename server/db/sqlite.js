import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, sql, SqliteDialect } from 'kysely';
import { createGroupCommit } from './groupCommit.js';
import { migrate } from './migrate.js';
import { QUERIES } from './queries/index.js';
import { compileQueries, mapGroups, rowReader } from './statements.js';

// There is one writer at a time, so no row needs a lock.
const DIALECT = {
    lock: (query) => query,
    lockUnclaimed: (query) => query,
    isAmong: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))`,
    readableTime: (column) => `datetime(${column} / 1000, 'unixepoch')`,
};

const WRITER_PRAGMAS = [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    // Deleted chats and accounts must not linger in free pages.
    'secure_delete = ON',
    'temp_store = MEMORY',
];

const prepareAll = (connection, compiled) =>
    mapGroups(compiled, ({ shape, sql: text, bind }) => {
        const statement = connection.prepare(text);
        if (shape === 'run') return (values) => statement.run(bind(values)).changes;
        const toRow = rowReader(statement.raw().columns());
        if (shape === 'all') return (values) => statement.all(bind(values)).map(toRow);
        return (values) => {
            const row = statement.get(bind(values));
            return row && toRow(row);
        };
    });

export const openSqlite = async ({ file, lockWaitMs, onStorageFault }) => {
    const writer = new Sqlite(file);
    for (const pragma of WRITER_PRAGMAS) writer.pragma(pragma);
    const kysely = new Kysely({
        dialect: new SqliteDialect({ database: writer }),
        plugins: [new CamelCasePlugin()],
    });
    writer.exec('begin immediate');
    await migrate(kysely, DIALECT);
    writer.exec('commit');
    writer.pragma('busy_timeout = 0');

    // Reads have their own connection, so they cannot see what is not yet on disk.
    const reader = new Sqlite(file, { readonly: true });
    const compiled = compileQueries(QUERIES, kysely, DIALECT);
    const listeners = [];

    return {
        read: prepareAll(reader, compiled),
        write: createGroupCommit({
            connection: writer,
            statements: prepareAll(writer, compiled),
            lockWaitMs,
            onStorageFault,
        }),
        publish: (event) => listeners.forEach((listener) => listener(event)),
        subscribe: (listener) => listeners.push(listener),
        /** Empties the write-ahead log, which still holds copies of deleted rows. */
        scrub: () => writer.pragma('wal_checkpoint(TRUNCATE)'),
        close() {
            reader.close();
            writer.close();
        },
    };
};
