import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ region: 'europe-west1', maxInstances: 20 });
