/** A failure that the user can act on, so it is printed as one message with no stack trace. */
export class CommandError extends Error {}
