/** The server that the page came from. */
export const SERVER_ORIGIN = window.location.origin;
