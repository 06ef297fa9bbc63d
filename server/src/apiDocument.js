import fs from 'node:fs';
import YAML from 'yaml';

const OPENAPI_DIRECTORY = new URL('../openapi/', import.meta.url);

function readYaml(relativePath) {
  return YAML.parse(fs.readFileSync(new URL(relativePath, OPENAPI_DIRECTORY), 'utf8'));
}

function readYamlDirectory(directoryName) {
  const entries = {};
  for (const fileName of fs.readdirSync(new URL(directoryName, OPENAPI_DIRECTORY)).sort()) {
    for (const [key, value] of Object.entries(readYaml(`${directoryName}/${fileName}`))) {
      if (key in entries) {
        throw new Error(`Duplicate OpenAPI key: key=${key}, file=${directoryName}/${fileName}`);
      }
      entries[key] = value;
    }
  }
  return entries;
}

/** Returns openapi.yaml with the files of paths/ and schemas/ merged in. */
export function loadApiDocument() {
  const document = readYaml('openapi.yaml');
  document.paths = readYamlDirectory('paths');
  document.components.schemas = readYamlDirectory('schemas');
  return document;
}
