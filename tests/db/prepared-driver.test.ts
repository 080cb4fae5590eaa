import assert from 'node:assert/strict';
import { test } from 'node:test';

import { preparedDriver } from '@/db/prepared-driver';
import { nodeDriver } from '@tools/node/node-store';

test('a statement runs again after it failed, and after the schema changed', async () => {
  const driver = nodeDriver();
  await driver.script('create table t (id primary key)');
  const insert = id => driver.rows('insert into t (id) values (?)', [id]);
  await insert(1);
  await assert.rejects(insert(1), /UNIQUE/);
  await driver.script('alter table t add column note');
  await insert(2);
  assert.deepEqual(await driver.rows('select id from t', []), [[1], [2]]);
});

test('a statement in use stays prepared, and unused ones are closed', async () => {
  const prepared = [];
  const open = new Set();
  const driver = preparedDriver(
    async () => {},
    async sql => {
      prepared.push(sql);
      open.add(sql);
      return { rows: async () => [], close: () => open.delete(sql) };
    }
  );
  for (let index = 0; index < 1000; index++) {
    await driver.rows('often', []);
    await driver.rows(`once ${index}`, []);
  }
  assert.equal(prepared.filter(sql => sql === 'often').length, 1);
  assert.equal(open.size, 200);
});
