import { insertRow } from '../db.js';

export function findOpenReport(connection, { reporterId, targetType, targetId }) {
  return connection('reports').where({ reporterId, targetType, targetId, status: 'open' }).first();
}

export function insertReport(connection, { snapshot, ...report }) {
  return insertRow(connection, 'reports', {
    ...report,
    snapshot: JSON.stringify(snapshot),
    createdAt: new Date(),
  });
}
