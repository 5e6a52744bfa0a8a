import { createSqlConnection } from '@tests/support/sql-connection';

import { openDatabase } from './open-database';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

async function createFixture() {
  const connection = await createSqlConnection();
  return { connection, database: await openDatabase(connection, [CREATE_NOTES]) };
}

test('an appended migration keeps the stored rows', async () => {
  const { connection, database } = await createFixture();

  await openDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a failed migration changes no data', async () => {
  const { connection, database } = await createFixture();

  await expect(
    openDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; NOT SQL']),
  ).rejects.toThrow('syntax error');

  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('refuses a database from a newer release', async () => {
  const { connection } = await createFixture();

  await expect(openDatabase(connection, [])).rejects.toThrow('user_version 1 exceeds');
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const { database } = await createFixture();

  await Promise.allSettled([
    database.runTransaction((transaction) => transaction.runStatement('NOT SQL')),
    database.runStatement('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);

  expect(await database.getRows('SELECT * FROM notes')).toHaveLength(2);
});
