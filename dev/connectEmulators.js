import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import * as firestoreLite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

export function connectEmulators({ auth, firestore, functions }, host, ports) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  firestoreLite.connectFirestoreEmulator(
    firestoreLite.getFirestore(firestore.app),
    host,
    ports.firestore,
  );
  connectFunctionsEmulator(functions, host, ports.functions);
}
