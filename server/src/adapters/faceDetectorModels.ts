import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import { io } from '@tensorflow/tfjs-core';
import type * as HumanModule from '@vladmandic/human';

const require = createRequire(import.meta.url);
const HUMAN_DIRECTORY = join(dirname(require.resolve('@vladmandic/human')), '..');
const WASM_DIRECTORY = dirname(require.resolve('@tensorflow/tfjs-backend-wasm'));

// The package's exports map makes its WASM build unreachable by name.
const { Human }: typeof HumanModule = require(join(HUMAN_DIRECTORY, 'dist/human.node-wasm.js'));

const DISABLED = { enabled: false };

/** Loads the BlazeFace detector, and the face mesh that confirms each of its detections. */
export async function loadFaceModels(): Promise<HumanModule.Human> {
  // Human loads models with fetch, which does not support file: URLs in Node.
  io.registerLoadRouter((modelUrl) => ({ load: () => readModel(new URL(String(modelUrl))) }));

  const human = new Human({
    backend: 'wasm',
    wasmPath: WASM_DIRECTORY + sep,
    modelBasePath: pathToFileURL(join(HUMAN_DIRECTORY, 'models')).href,
    // The defaults are for video: they would reuse one photo's result for the next.
    cacheSensitivity: 0,
    face: {
      detector: { minConfidence: 0.3, maxDetected: 5, skipFrames: 0, skipTime: 0 },
      description: DISABLED,
      emotion: DISABLED,
      iris: DISABLED,
    },
    body: DISABLED,
    filter: DISABLED,
    gesture: DISABLED,
    hand: DISABLED,
  });
  await human.load();
  return human;
}

async function readModel(modelUrl: URL): Promise<io.ModelArtifacts> {
  const model: io.ModelJSON = JSON.parse(await readFile(modelUrl, 'utf8'));
  return io.getModelArtifactsForJSON(model, async (manifest) => {
    const paths = manifest.flatMap((group) => group.paths);
    const files = await Promise.all(paths.map((path) => readFile(new URL(path, modelUrl))));
    return [io.getWeightSpecs(manifest), files.map((file) => new Uint8Array(file).buffer)];
  });
}
