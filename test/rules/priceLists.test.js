import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { listAllowedCallers, seedDocuments, seedField } from './rulesEnvironment.js';

const PATH = 'priceLists/owner_2026';
const priceList = { ownerId: 'owner', harvestYear: 2026, records: [] };
const fieldId = await seedField();
await seedDocuments({ [PATH]: priceList });

test('only its owner reads a price list', async () => {
  const queryLists = ({ firestore }, ...filters) =>
    getDocs(query(collection(firestore, 'priceLists'), ...filters));
  for (const readList of [
    ({ firestore }) => getDoc(doc(firestore, PATH)),
    (caller) => queryLists(caller, where('ownerId', '==', 'owner')),
  ]) {
    assert.deepEqual(await listAllowedCallers(readList), ['owner']);
  }
  assert.deepEqual(await listAllowedCallers(queryLists), []);
});

test('no client writes a price list or a harvest summary directly', async () => {
  for (const writeDocument of [
    ({ firestore }) => setDoc(doc(firestore, PATH), priceList),
    ({ firestore }) => deleteDoc(doc(firestore, PATH)),
    ({ firestore, uid }) => setDoc(doc(firestore, 'priceLists/owner_2027'), { ownerId: uid }),
    ({ firestore }) => updateDoc(doc(firestore, 'fields', fieldId), { harvestSummary: '{}' }),
  ]) {
    assert.deepEqual(await listAllowedCallers(writeDocument), []);
  }
});
