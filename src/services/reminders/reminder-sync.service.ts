export function startReminderSync(_application: unknown): () => void {
  return () => undefined;
}
