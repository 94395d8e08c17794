import './disableMetadataLookup.js';
import { getAdminApp, getDatabase } from '@barazda/backend/models/database.js';
import { getAuth } from 'firebase-admin/auth';
import { PROJECT_ID } from '../project.js';
import { getPorts, LOOPBACK_HOST } from './config.js';

const ports = getPorts();
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;

/** The emulated Firestore without security rules. Backend modules share this instance. */
export const getAdminDatabase = getDatabase;

export const getAdminAuth = () => getAuth(getAdminApp());
