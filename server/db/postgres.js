import { Refusal } from '@qr-messaging/core/errors.js';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';
import { openPostgresBus } from './postgresBus.js';
import { QUERIES } from './queries/index.js';
import { compileQueries, mapGroups, rowReader } from './statements.js';

const DIALECT = {
    // Locks a row of each table in the query, in the order they are joined, and reads them afresh.
    lock: (query) => query.forNoKeyUpdate(),
    lockUnclaimed: (query, table) => query.forNoKeyUpdate(table).skipLocked(),
    isAmong: (column, list) => sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list})))`,
    readableTime: (column) =>
        `to_char(to_timestamp(${column} / 1000) at time zone 'UTC', 'YYYY-MM-DD HH24:MI:SS')`,
};

const POOL_SIZE = 16;
const DEADLOCK = '40P01';
// Connection faults, a read-only standby, no disk or memory, lock time-outs, shutdowns and I/O errors.
const OUTAGE = /^(08|25006|53|55P03|57|58)/;

// Our bigints are times and counts, all far below 2^53.
const types = {
    getTypeParser: (oid) => (oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid)),
};

export const openPostgres = async ({ url, lockWaitMs, onStorageFault }) => {
    const connection = { connectionString: url, connectionTimeoutMillis: lockWaitMs, keepAlive: true };
    const pool = new pg.Pool({
        ...connection,
        types,
        max: POOL_SIZE,
        lock_timeout: lockWaitMs,
        options: '-c synchronous_commit=on',
    });
    pool.on('error', onStorageFault);
    // A connection that breaks while in use also fails its query, which is where it is handled.
    pool.on('connect', (client) => client.on('error', () => {}));

    const kysely = new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
    await migrate(kysely, DIALECT);
    const compiled = compileQueries(QUERIES, kysely, DIALECT);
    const bus = await openPostgresBus(connection, onStorageFault);

    const rethrow = (error) => {
        if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code)) throw error;
        onStorageFault(error);
        throw new Refusal('unavailable');
    };

    const statementsOn = (client) =>
        mapGroups(compiled, ({ name, shape, sql: text, bind }) => {
            let toRow;
            return async (values) => {
                const result = await client
                    .query({ name, text, values: bind(values), rowMode: 'array' })
                    .catch(rethrow);
                if (shape === 'run') return result.rowCount;
                toRow ??= rowReader(result.fields);
                const rows = result.rows.map(toRow);
                return shape === 'all' ? rows : rows[0];
            };
        });

    const statementsByClient = new WeakMap();

    const transact = async (work) => {
        const client = await pool.connect().catch(rethrow);
        if (!statementsByClient.has(client)) statementsByClient.set(client, statementsOn(client));
        let broken = false;
        try {
            await client.query('begin').catch(rethrow);
            const result = await work(statementsByClient.get(client));
            await client.query('commit').catch(rethrow);
            return result;
        } catch (error) {
            await client.query('rollback').catch(() => (broken = true));
            throw error;
        } finally {
            client.release(broken);
        }
    };

    return {
        read: statementsOn(pool),
        write: (work) =>
            transact(work).catch((error) =>
                error.code === DEADLOCK ? transact(work) : Promise.reject(error),
            ),
        publish: bus.publish,
        subscribe: bus.subscribe,
        /** Autovacuum reclaims deleted rows. */
        scrub() {},
        async close() {
            await bus.close();
            await pool.end();
        },
    };
};
