/** Wheel and arrow keys exist only in the browser: see useDesktopControls.web.js. */
export function useDesktopControls() {}
