/** A mistake by whoever runs a command. The command prints the message, with no stack, and exits with 1. */
export class UsageError extends Error {}
