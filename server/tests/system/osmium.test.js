import { execFileSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { importOsmFile } from '../../src/importers/osmImporter.js';
import { listStoredListings, runImporter, writeTemporaryFile } from '../support/imports.js';

const OSM_XML = `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <node id="1" lat="41.02" lon="29.02"><tag k="amenity" v="pharmacy"/><tag k="name" v="Lale Eczanesi"/></node>
  <node id="2" lat="41.030" lon="29.030"/>
  <node id="3" lat="41.030" lon="29.032"/>
  <node id="4" lat="41.032" lon="29.032"/>
  <way id="1">
    <nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="2"/>
    <tag k="leisure" v="park"/><tag k="name" v="Martı Parkı"/>
  </way>
  <relation id="1">
    <member type="way" ref="99" role="outer"/>
    <tag k="type" v="boundary"/><tag k="boundary" v="administrative"/><tag k="name" v="Üsküdar"/>
  </relation>
</osm>`;

describe('OSM files', () => {
  it.each(['osm', 'osm.gz', 'osm.pbf'])(
    'imports the .%s format despite an incomplete relation',
    async (extension) => {
      const xmlPath = writeTemporaryFile('source.osm', OSM_XML);
      const filePath = xmlPath.replace('source.osm', `places.${extension}`);
      execFileSync('osmium', ['cat', '-o', filePath, xmlPath]);

      await runImporter(importOsmFile, filePath);

      expect(await listStoredListings()).toMatchObject([
        { name: 'Lale Eczanesi', category: 'pharmacy' },
        { name: 'Martı Parkı', lat: 41.031, lng: 29.031 },
      ]);
    },
  );

  it('reports a damaged file', async () => {
    await expect(
      runImporter(importOsmFile, writeTemporaryFile('places.osm.pbf', 'not a PBF file')),
    ).rejects.toThrow('osmium failed');
  });
});
