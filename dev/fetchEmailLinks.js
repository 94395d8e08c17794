import { getAuthEmulatorUrl, getWebsiteUrl } from './project.js';

const ACTION_MODES = { VERIFY_EMAIL: 'verifyEmail', PASSWORD_RESET: 'resetPassword' };

/** Returns the unused links that the Auth emulator would have e-mailed, newest first. */
export async function fetchEmailLinks(host, ports) {
  const response = await fetch(getAuthEmulatorUrl(host, ports.auth, 'oobCodes'));
  const { oobCodes } = await response.json();
  return oobCodes.reverse().map(({ email, requestType, oobCode }) => {
    const mode = ACTION_MODES[requestType];
    const url = `${getWebsiteUrl(host, ports.functions)}/action?mode=${mode}&oobCode=${oobCode}`;
    return { email, mode, url };
  });
}
