// Usage: node check-release-bundles.mjs OUTPUT_DIRECTORY, after `expo export --source-maps`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 4_800_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e)\/|\.test\.tsx?$/;

const outputDirectory = process.argv[2];
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(process.cwd(), ''),
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  // Without this, a change in the source map's path format would make the next check vacuous.
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx.`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code.`,
  );
}
