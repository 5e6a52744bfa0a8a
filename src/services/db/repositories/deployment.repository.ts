import type { ClockMode, Deployment, Role } from '@/domain/deployment';

import type { Database } from '../database';

type DeploymentRow = {
  id: string;
  title: string;
  role: Role;
  start_at: string | null;
  return_at: string | null;
  clock_mode: ClockMode;
  photo_file_name: string | null;
  created_at: string;
};

type DeploymentRepository = {
  getDeployment: () => Promise<Deployment | null>;
  saveDeployment: (deployment: Deployment) => Promise<void>;
  deleteDeployment: () => Promise<void>;
};

export function createDeploymentRepository(database: Database): DeploymentRepository {
  return {
    async getDeployment() {
      const [row] = await database.getRows<DeploymentRow>('SELECT * FROM deployment');
      if (!row) return null;
      return {
        id: row.id,
        title: row.title,
        role: row.role,
        startAt: row.start_at ? new Date(row.start_at) : null,
        returnAt: row.return_at ? new Date(row.return_at) : null,
        clockMode: row.clock_mode,
        photoFileName: row.photo_file_name,
        createdAt: new Date(row.created_at),
      };
    },
    saveDeployment: (deployment) =>
      database.runStatement(
        `REPLACE INTO deployment
           (singleton, id, title, role, start_at, return_at, clock_mode, photo_file_name, created_at)
         VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          deployment.id,
          deployment.title,
          deployment.role,
          deployment.startAt?.toISOString() ?? null,
          deployment.returnAt?.toISOString() ?? null,
          deployment.clockMode,
          deployment.photoFileName,
          deployment.createdAt.toISOString(),
        ],
      ),
    deleteDeployment: () => database.runStatement('DELETE FROM deployment'),
  };
}
