import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { db } from '../../src/db.js';
import { createImportSummary } from '../../src/importers/importSummary.js';
import { parseListingRow } from '../../src/models/listingModel.js';

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'turkuaz-test-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

export function writeTemporaryFile(fileName, content) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}

export async function runImporter(importFile, filePath, options) {
  const summary = createImportSummary();
  const skipMessages = [];
  await importFile(filePath, {
    summary,
    onSkippedRow: (message) => skipMessages.push(message),
    ...options,
  });
  return { counts: summary.counts, skipMessages };
}

export async function listStoredListings() {
  const rows = await db('listings').orderBy('name');
  return rows.map(parseListingRow);
}
