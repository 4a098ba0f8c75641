/** A phone has no way out of a screen but through the router. See the web twin. */
export const useBrowserGuard: (isGuarding: boolean) => void = () => undefined;
