/** Raise it whenever the notice's text changes: every parent is then asked again. */
export const NOTICE_VERSION = 1;
