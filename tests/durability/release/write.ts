// First, since uuid takes hold of its source of ids as it loads.
import '@tests/durability/release/repeatable';

import { readFileSync } from 'node:fs';

import { calendarDay } from '@/lib/calendar-day';
import { writeFixture } from '@tests/durability/release/fixture';
import { readEverything } from '@tests/durability/release/read-everything';
import { playSampleUse } from '@tests/durability/release/sample-use';
import {
  memoryStorage,
  nodeDriver,
  openNodeStore
} from '@tools/node/node-store';

async function write() {
  const clock = { now: Date.UTC(2027, 0, 4, 12) };

  const [driver, values, health] = [nodeDriver(), new Map(), new Map()];
  const store = await openNodeStore({
    driver,
    storage: memoryStorage(values),
    healthStorage: memoryStorage(health),
    now: () => clock.now++
  });
  await playSampleUse(store, clock);

  const { now } = clock;
  const day = calendarDay(now);
  const reading = await store.read(reader => readEverything(reader, day));
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  const left = { driver, values, health, now, day, reading };
  console.log(`Wrote ${await writeFixture(version, left)}`);
}

void write();
