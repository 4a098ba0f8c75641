/**
 * The shape of the replies that this app understands, which it names in every call. Raise it when a reply changes
 * so that a saved one would be misread: the phone then drops its saved reads, and keeps everything else.
 */
export const APP_FORMAT = 2;

/** Raise it when the server's replies would be misread by apps before this format. They are told to update. */
export const MIN_APP_FORMAT = 2;

export const APP_FORMAT_HEADER = 'app-format';
