import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { throttle } from 'lodash-es';
import { db } from '../src/db.js';
import { ImportError } from '../src/importers/importError.js';
import { createImportSummary } from '../src/importers/importSummary.js';
import { assertDatabaseReachable } from '../src/utils/databaseSetup.js';

const PROGRESS_INTERVAL_MS = 5000;

function parseCommandLine(optionNames, usage) {
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new ImportError(`Usage: ${usage}`);
  }
  // npm runs scripts in server/, and INIT_CWD is where the operator typed the command.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if (!fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new ImportError(`No such file: ${filePath}`);
  }
  return { filePath, values };
}

/** Runs `importFile` with the command line's file and options, and prints its progress and summary. */
export async function runImport({ usage, optionNames = [], importFile }) {
  const summary = createImportSummary();
  const onProgress = throttle(
    (count) => console.error(`${count} records read`),
    PROGRESS_INTERVAL_MS,
    { trailing: false },
  );
  try {
    const { filePath, values } = parseCommandLine(optionNames, usage);
    await assertDatabaseReachable();
    await importFile(filePath, { ...values, summary, onProgress, onSkippedRow: console.error });
  } catch (error) {
    if (!(error instanceof ImportError) && !error.code?.startsWith('ERR_PARSE_ARGS')) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    Object.entries(summary.counts).forEach(([label, count]) => console.log(`${label}: ${count}`));
    await db.destroy();
  }
}
