import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export async function runSql(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Holds every query of the table up until the returned function is called. */
export async function lockTable(url, table) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`begin; lock table ${table}`);
  return () => client.end();
}

/** An empty database on the test server, so that test files cannot disturb each other. */
export async function createScratchDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(TEST_DATABASE_URL, `create database ${name}`);
  return {
    url: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href,
    drop: () => runSql(TEST_DATABASE_URL, `drop database ${name} with (force)`),
  };
}
