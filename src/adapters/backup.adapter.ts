export async function excludeFilesFromBackup(): Promise<void> {}
