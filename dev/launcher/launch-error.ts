/** A failure whose `message` includes the remedy, so it is printed without a stack trace. */
export class LaunchError extends Error {
  override readonly name = 'LaunchError';
}
