import { createProfileService } from '../../services/account/createProfileService';
import { useSessionService } from '../useSession';

/** Returns `saveChoices({ locale?, unitSystem? })` and `saveDisplayName(name)`. */
export const useProfileActions = () => useSessionService(createProfileService);
