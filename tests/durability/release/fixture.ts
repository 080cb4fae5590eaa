import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  memoryStorage,
  nodeDriver,
  openNodeStore
} from '@tools/node/node-store';

const FOLDER = join(__dirname, 'fixtures');

/** Oldest first. */
export const releases = () =>
  readdirSync(FOLDER).sort((a, b) =>
    a.localeCompare(b, 'en', { numeric: true })
  );

export async function tableNames(driver) {
  const rows = await driver.rows(
    "select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by 1",
    []
  );
  return rows.flat();
}

/** The database as SQL, a row to a line. */
async function dump(driver) {
  const column = async sql => (await driver.rows(sql, [])).flat();
  const lines = await column('select sql from sqlite_master where sql notnull');
  for (const table of await tableNames(driver)) {
    const names = await column(
      `select name from pragma_table_info('${table}')`
    );
    const values = names.map(name => `quote("${name}")`).join(` || ',' || `);
    const rows = await column(`select ${values} from ${table} order by rowid`);
    lines.push(...rows.map(row => `INSERT INTO ${table} VALUES (${row})`));
  }
  lines.push(`PRAGMA user_version = ${await column('PRAGMA user_version')}`);
  return lines.map(line => `${line};\n`).join('');
}

/** JSON with a line for each member, down to a depth. */
function toLines(value, depth, indent = '') {
  const text = JSON.stringify(value);
  if (depth === 0 || text.length < 100 || typeof value !== 'object')
    return text;
  const inner = `${indent}  `;
  const members = Object.entries(value).map(([key, member]) => {
    const name = Array.isArray(value) ? '' : `${JSON.stringify(key)}: `;
    return inner + name + toLines(member, depth - 1, inner);
  });
  return `${text[0]}\n${members.join(',\n')}\n${indent}${text.at(-1)}`;
}

const mapValues = (entries, change) =>
  Array.from(entries, ([key, value]) => [key, change(value)]);

export async function writeFixture(
  release,
  { driver, values, health, now, day, reading }
) {
  const folder = join(FOLDER, release);
  const writeJson = (name, value, depth) =>
    writeFileSync(join(folder, name), `${toLines(value, depth)}\n`);
  const parsed = entries => Object.fromEntries(mapValues(entries, JSON.parse));

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'database.sql'), await dump(driver));
  writeJson('mmkv.json', { values: parsed(values), health: parsed(health) }, 2);
  writeJson('reading.json', { now, day, reading }, 6);
  return folder;
}

/** Opens what a release left, as this one would after an update. */
export async function openFixture(release) {
  const read = name => readFileSync(join(FOLDER, release, name), 'utf8');
  const { now, day, reading } = JSON.parse(read('reading.json'));
  const { values, health } = JSON.parse(read('mmkv.json'));
  const storageOf = saved =>
    memoryStorage(new Map(mapValues(Object.entries(saved), JSON.stringify)));

  const driver = nodeDriver();
  await driver.script(read('database.sql'));
  const store = await openNodeStore({
    driver,
    storage: storageOf(values),
    healthStorage: storageOf(health),
    now: () => now
  });
  return { store, driver, day, reading };
}
