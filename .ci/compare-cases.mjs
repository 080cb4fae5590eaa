// Compares the output of `rules:run`, on stdin, with the `expect` fields of its case file.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';

const cases = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const results = await json(process.stdin);

assert.deepEqual(
  results.map((sets, index) => [cases[index]?.name, sets]),
  cases.map(({ name, expect }) => [name, expect])
);
console.log(`${cases.length} rule cases match.`);
