import { importCsvFile } from '../src/importers/csvImporter.js';
import { runImport } from './runImport.js';

await runImport({
  usage:
    'npm run import:csv -- FILE --category NAME [--subcategory NAME] [--source CREDIT] [--encoding NAME]',
  optionNames: ['category', 'subcategory', 'source', 'encoding'],
  importFile: importCsvFile,
});
