import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applicationStage, documentSlots } from './application.js';

const identity = { kind: 'identity', category: null };
const certificate = (category) => ({ kind: 'certificate', category });
const profile = (fields) => ({
  categories: ['physio', 'nursing', 'caregiver'],
  verification: 'pending',
  approvedCategories: [],
  rejections: {},
  documents: [],
  ...fields,
});

test('a review starts with an identity document and a certificate of one of the categories', () => {
  const stageWith = (...documents) => applicationStage(profile({ documents }));
  assert.equal(applicationStage(profile({ categories: [] })), 'unstarted');
  assert.equal(stageWith(identity), 'needs_documents');
  assert.equal(stageWith(certificate('physio')), 'needs_documents');
  assert.equal(stageWith(identity, certificate('dietitian')), 'needs_documents');
  assert.equal(stageWith(identity, certificate('nursing')), 'pending');
  assert.equal(applicationStage(profile({ verification: 'approved', suspended: true })), 'suspended');
});

test('each category has a state of its own', () => {
  const slots = documentSlots(
    profile({
      verification: 'approved',
      approvedCategories: ['physio'],
      rejections: { nursing: 'Okunmuyor' },
      documents: [identity, certificate('physio'), certificate('nursing')],
    }),
  );
  assert.deepEqual(
    slots.map(({ key, state, reason }) => [key, state, reason]),
    [
      ['identity', 'approved', undefined],
      ['physio', 'approved', undefined],
      ['nursing', 'rejected', 'Okunmuyor'],
      ['caregiver', 'missing', undefined],
    ],
  );
});
