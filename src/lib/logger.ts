/** Writes to the device's console only. `message` and `cause` must hold no user record. */
export function logError(message: string, cause?: unknown): void {
  console.warn(`[porchlight] ${message}`, cause instanceof Error ? cause.message : (cause ?? ''));
}

/** Starts work that nothing awaits, and logs its failure under `taskName`. */
export function runInBackground(taskName: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(`${taskName} failed`, error));
}
