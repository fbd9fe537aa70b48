import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { updateStore } from '../stores/updateStore.js';

const createState = () => ({ byId: { first: { volume: 1 }, second: { volume: 2 } }, ids: ['first', 'second'] });

test('an update to equal values notifies nobody', (t) => {
  const store = createStore(createState);
  const listener = t.mock.fn();
  store.subscribe(listener);
  updateStore(store, createState());
  assert.equal(listener.mock.callCount(), 0);
});

test('a branch that did not change keeps its identity when its sibling is removed', () => {
  const store = createStore(createState);
  const { first } = store.getState().byId;
  updateStore(store, { byId: { first: { volume: 1 } } });
  assert.deepEqual(Object.keys(store.getState().byId), ['first']);
  assert.equal(store.getState().byId.first, first);
});
