import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

let adminApp;

export function getAdminApp() {
  adminApp ??= initializeApp();
  return adminApp;
}

export function getDatabase() {
  return getFirestore(getAdminApp());
}
