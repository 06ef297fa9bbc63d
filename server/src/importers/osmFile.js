import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { compose } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip } from 'node:zlib';
import Pick from 'stream-json/filters/Pick.js';
import JsonLinesParser from 'stream-json/jsonl/Parser.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import { ImportError } from './importError.js';

const OSM_FILE_PATTERN = /\.(pbf|osm|osm\.gz|osm\.bz2)$/i;
const GEOJSON_FILE_PATTERN = /\.(geo)?json(\.gz)?$/i;

async function runOsmium(args) {
  try {
    await promisify(execFile)('osmium', args);
  } catch (error) {
    throw new ImportError(
      error.code === 'ENOENT'
        ? 'Reading .osm and .pbf files requires osmium-tool on PATH.'
        : `osmium failed: ${error.stderr.trim()}`,
    );
  }
}

/** Writes the named and addressed objects of an OSM file as one GeoJSON feature per line. */
async function exportFeatures(filePath, directory) {
  const filteredPath = path.join(directory, 'filtered.osm.pbf');
  const outputPath = path.join(directory, 'features.geojsonseq');
  await runOsmium(['tags-filter', '-o', filteredPath, path.resolve(filePath), 'name', 'addr:*']);
  await runOsmium([
    'export',
    '-o',
    outputPath,
    '-u',
    'type_id',
    '-x',
    'print_record_separator=false',
    filteredPath,
  ]);
  return outputPath;
}

async function* readValues(filePath, parsers) {
  const decompressors = /\.gz$/i.test(filePath) ? [createGunzip()] : [];
  try {
    for await (const { value } of compose(
      fs.createReadStream(filePath),
      ...decompressors,
      ...parsers,
    )) {
      yield value;
    }
  } catch (error) {
    throw new ImportError(`Cannot read ${filePath} as GeoJSON: ${error.message}`);
  }
}

/**
 * Calls `importFeatures` with a function that streams the file's GeoJSON features. That function
 * can be called again for a second pass.
 */
export async function openOsmFile(filePath, importFeatures) {
  if (GEOJSON_FILE_PATTERN.test(filePath)) {
    return importFeatures(() =>
      readValues(filePath, [
        new Parser({ streamValues: false }),
        new Pick({ filter: 'features' }),
        new StreamArray(),
      ]),
    );
  }
  if (!OSM_FILE_PATTERN.test(filePath)) {
    throw new ImportError(
      `Unsupported file type: ${filePath}. Expected .osm.pbf, .osm or .geojson; the last two may be gzipped.`,
    );
  }
  const directory = await fs.promises.mkdtemp(path.join(os.tmpdir(), 'turkuaz-import-'));
  try {
    const featuresPath = await exportFeatures(filePath, directory);
    return await importFeatures(() => readValues(featuresPath, [new JsonLinesParser()]));
  } finally {
    await fs.promises.rm(directory, { recursive: true });
  }
}
