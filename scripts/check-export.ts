/** Checks the production export in dist/: no development module, and a bounded Android size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTES = 14_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|e2e|test|server|scripts|benchmarks)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson(fileName: string) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

const fileMetadata: Record<'ios' | 'android', PlatformFiles> =
  readJson('metadata.json').fileMetadata;

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  assert(
    sources.some((source) => /^\/?app\/_layout\.tsx$/.test(source)),
    `the ${platform} source map does not list app/_layout.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
    [],
    `the ${platform} bundle holds development modules`,
  );

  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...fileNames].reduce(
    (total, fileName) => total + statSync(path.join(EXPORT_DIRECTORY, fileName)).size,
    0,
  );
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(1)} MB`);
  if (platform === 'android')
    assert(byteCount <= MAX_ANDROID_BYTES, `the Android export exceeds ${MAX_ANDROID_BYTES} bytes`);
}
