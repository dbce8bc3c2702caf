/** A problem with the developer's machine, printed as one line without a stack trace. */
export class StartupError extends Error {}
