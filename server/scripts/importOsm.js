import { importOsmFile } from '../src/importers/osmImporter.js';
import { runImport } from './runImport.js';

await runImport({ usage: 'npm run import:osm -- FILE', importFile: importOsmFile });
