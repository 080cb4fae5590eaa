import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal } from '@/lib/parse-decimal';
import { stepNumber } from '@/lib/step-number';

test('a typed number takes a comma or a point', () => {
  const typed = ['62.5', '62,5', ' 60 ', ',5', '60,', '0', '-2,5'];
  assert.deepEqual(typed.map(parseDecimal), [62.5, 62.5, 60, 0.5, 60, 0, -2.5]);
});

test('anything else is no number, rather than part of one', () => {
  for (const text of [
    '',
    ' ',
    '.',
    '-',
    '60kg',
    '1,000.5',
    '6 0',
    '1e3',
    '0x10',
    'Infinity',
    '9'.repeat(400)
  ]) {
    assert.equal(parseDecimal(text), null, text);
  }
});

test('a step leaves no binary dust and stays in range', () => {
  assert.equal(stepNumber('0,2', 1, { step: 0.1 }), '0.3');
  assert.equal(stepNumber('1', -1, { step: 2.5 }), '0');
  assert.equal(stepNumber('100', 1, { step: 1, max: 100 }), '100');
  assert.equal(stepNumber('', 1, { step: 1, min: 6 }), '6');
});

test('a step function chooses the next value', () => {
  const step = (value, direction) => (direction === 1 ? value * 2 : value / 2);
  assert.equal(stepNumber('12', 1, { step }), '24');
  assert.equal(stepNumber('12', -1, { step }), '6');
});
