// Checks the output of `expo export --source-maps`.
import { readFile, stat } from 'node:fs/promises';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function readJson<Content>(file: string): Promise<Content> {
  return JSON.parse(await readFile(file, 'utf8'));
}

async function checkBundle(bundleFile: string): Promise<void> {
  const { size } = await stat(bundleFile);
  const { sources } = await readJson<{ sources: string[] }>(`${bundleFile}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  if (!sources.includes('/src/platform/native/index.ts')) {
    throw new Error(`${bundleFile} lacks /src/platform/native/index.ts`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`${bundleFile} contains development code: ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundleFile}: ${size} bytes exceeds ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${bundleFile}: ${(size / 1e6).toFixed(2)} MB, no development code`);
}

const { fileMetadata } = await readJson<ExportMetadata>('dist/metadata.json');
await checkBundle(`dist/${fileMetadata.ios.bundle}`);
await checkBundle(`dist/${fileMetadata.android.bundle}`);
