/** Resolves after pending input and rendering have had their turn. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
