export async function insertSampleParcels(_database: unknown, _now: Date): Promise<void> {}
