import knexConfig from '../../knexfile.js';
import { connectOrExit } from '../../src/utils/databaseSetup.js';

/** Drops the workers' databases, so that every run migrates from an empty schema. */
export async function setup(project) {
  const connection = await connectOrExit({ selectDatabase: false });
  for (let workerId = 1; workerId <= project.config.maxWorkers; workerId += 1) {
    await connection.query('DROP DATABASE IF EXISTS ??', [
      `${knexConfig.connection.database}_test${workerId}`,
    ]);
  }
  await connection.end();
}
