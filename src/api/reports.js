import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReportInput']} report */
export function createReport(report) {
  return client.post('/reports', report);
}
