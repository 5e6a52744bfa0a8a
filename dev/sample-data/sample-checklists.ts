export async function insertSampleChecklists(_database: unknown, _now: Date): Promise<void> {}
