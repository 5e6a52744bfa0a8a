import type { Database } from '../database';

type TipStateRepository = {
  listReadTipIds: () => Promise<string[]>;
  listBookmarkedTipIds: () => Promise<string[]>;
  setReadAt: (tipId: string, readAt: Date) => Promise<void>;
  setBookmarked: (tipId: string, isBookmarked: boolean) => Promise<void>;
};

export function createTipStateRepository(database: Database): TipStateRepository {
  async function selectTipIds(sql: string): Promise<string[]> {
    const rows = await database.getRows<{ tip_id: string }>(sql);
    return rows.map((row) => row.tip_id);
  }

  return {
    listReadTipIds: () => selectTipIds('SELECT tip_id FROM tip_states WHERE read_at IS NOT NULL'),
    listBookmarkedTipIds: () => selectTipIds('SELECT tip_id FROM tip_states WHERE bookmarked = 1'),
    setReadAt: (tipId, readAt) =>
      database.runStatement(
        `INSERT INTO tip_states (tip_id, read_at) VALUES (?, ?)
         ON CONFLICT (tip_id) DO UPDATE SET read_at = excluded.read_at`,
        [tipId, readAt.toISOString()],
      ),
    setBookmarked: (tipId, isBookmarked) =>
      database.runStatement(
        `INSERT INTO tip_states (tip_id, bookmarked) VALUES (?, ?)
         ON CONFLICT (tip_id) DO UPDATE SET bookmarked = excluded.bookmarked`,
        [tipId, Number(isBookmarked)],
      ),
  };
}
