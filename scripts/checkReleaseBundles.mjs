// Checks the output of `npm run build`: no development code, and sizes within the budget.
import assert from 'node:assert/strict';
import fs from 'node:fs';

const MAX_BUNDLE_MEGABYTES = 7;
const MAX_ASSET_MEGABYTES = 6;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(`dist/${filePath}`, 'utf8'));
}

function sumMegabytes(filePaths) {
  return (
    [...new Set(filePaths)].reduce(
      (sum, filePath) => sum + fs.statSync(`dist/${filePath}`).size,
      0,
    ) / 1e6
  );
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  const bundleMegabytes = sumMegabytes([bundle]);
  const assetMegabytes = sumMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${bundleMegabytes.toFixed(1)} MB, assets ${assetMegabytes.toFixed(1)} MB`,
  );

  assert.ok(sources.includes('/src/App.js'), `Unexpected source map paths: platform=${platform}`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|server)\/|react-native-web\//.test(source)),
    [],
  );
  assert.ok(bundleMegabytes <= MAX_BUNDLE_MEGABYTES, `Bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  assert.ok(assetMegabytes <= MAX_ASSET_MEGABYTES, `Assets exceed ${MAX_ASSET_MEGABYTES} MB`);
}
