import { browserLocalPersistence } from 'firebase/auth';

/** localStorage, which is also where AsyncStorage keeps its data on web. */
export const createAuthPersistence = () => browserLocalPersistence;
