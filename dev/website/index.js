import { createAuth } from '@barazda/backend/website/accountService.js';
import { renderWebsite } from '@barazda/backend/website/renderWebsite.jsx';
import { connectAuthEmulator } from 'firebase/auth';
import { FIREBASE_CONFIG } from '../project.js';

const auth = createAuth(FIREBASE_CONFIG);
connectAuthEmulator(auth, `http://${location.hostname}:${process.env.AUTH_EMULATOR_PORT}`, {
  disableWarnings: true,
});
renderWebsite(auth);
