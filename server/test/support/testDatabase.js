import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../../db/openDatabase.js';

/** Set by `npm run test:services`, which runs this same suite on PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

const sqliteConsole = (dataDir) => {
    const connection = new Sqlite(sqliteFile(dataDir), { timeout: 0 });
    connection.pragma('foreign_keys = OFF');
    return {
        async sql(text) {
            const statement = connection.prepare(text);
            return statement.reader ? statement.all() : (statement.run(), []);
        },
        close: () => connection.close(),
    };
};

const postgresConsole = async (connectionString) => {
    const types = {
        getTypeParser: (oid) => (oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid)),
    };
    const client = new pg.Client({ connectionString, types });
    await client.connect();
    return { sql: async (text) => (await client.query(text)).rows, close: () => client.end() };
};

const runOnce = async (opening, text) => {
    const session = await opening;
    try {
        return await session.sql(text);
    } finally {
        await session.close();
    }
};

/** An empty database, with the settings that point a server at it and an operator's console on it. */
export const createTestDatabase = async (postgresUrl = POSTGRES_URL) => {
    const dataDir = mkdtempSync(join(tmpdir(), 'qr-messaging-'));
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const databaseUrl = postgresUrl ? new URL(name, postgresUrl).href : undefined;
    if (postgresUrl) await runOnce(postgresConsole(postgresUrl), `create database ${name}`);
    const openConsole = async () => (databaseUrl ? postgresConsole(databaseUrl) : sqliteConsole(dataDir));

    return {
        env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
        openConsole,
        sql: (text) => runOnce(openConsole(), text),
        async remove() {
            if (postgresUrl)
                await runOnce(postgresConsole(postgresUrl), `drop database ${name} with (force)`);
            rmSync(dataDir, { recursive: true, force: true });
        },
    };
};
