import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resumedDraft } from './requestDraft.js';

const windowOn = (today, when) => {
  const draft = resumedDraft({ when, windowStart: '2027-01-06', windowEnd: '2027-01-08' }, today);
  return [draft.windowStart, draft.windowEnd];
};

test('a resumed preset counts from today, and a week ends on Sunday', () => {
  assert.deepEqual(windowOn('2027-01-10', 'thisWeek'), ['2027-01-10', '2027-01-10']);
  assert.deepEqual(windowOn('2027-01-11', 'thisWeek'), ['2027-01-11', '2027-01-17']);
});

test('chosen days lose those that have passed, and become two weeks once all have', () => {
  assert.deepEqual(windowOn('2027-01-05', 'days'), ['2027-01-06', '2027-01-08']);
  assert.deepEqual(windowOn('2027-01-08', 'days'), ['2027-01-08', '2027-01-08']);
  assert.deepEqual(windowOn('2027-01-09', 'days'), ['2027-01-09', '2027-01-22']);
});
