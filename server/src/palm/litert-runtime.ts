import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import {
  type CompiledModel,
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
} from '@litertjs/core';

type EmscriptenFactory = (options: object) => Promise<unknown>;

const require = createRequire(import.meta.url);

/**
 * LiteRT.js loads its Emscripten script with a web worker's `importScripts` and then reads
 * `self.ModuleFactory`. This is the Node equivalent. The script is CommonJS inside an ES module
 * package, so `require` cannot load it.
 */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__filename', '__dirname'],
    { filename: scriptPath },
  ) as (...parameters: unknown[]) => EmscriptenFactory;
  const createModule = evaluateScript(require, scriptPath, path.dirname(scriptPath));
  // The runtime prints a dozen plain-text INFO lines at start; failures surface as exceptions.
  const ModuleFactory = () => createModule({ printErr: () => undefined });
  Object.assign(globalThis, { ModuleFactory });
}

/** LiteRT.js always requests a WebGPU device, and prints a stack trace if the request throws. */
const NULL_GPU_ADAPTER = { limits: {}, features: new Set(), requestDevice: () => null };

function loadRuntime(): Promise<unknown> {
  Object.defineProperty(globalThis, 'navigator', {
    value: { gpu: { requestAdapter: () => NULL_GPU_ADAPTER } },
    configurable: true,
  });
  Object.assign(globalThis, { self: globalThis, importScripts });
  return loadLiteRt(require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js'));
}

/** Compiles a TFLite model for the CPU. The runtime is loaded once per thread. */
export async function compileModel(modelBytes: Uint8Array): Promise<CompiledModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  return loadAndCompile(modelBytes, { accelerator: 'wasm' });
}

/** Runs a square RGB image model and copies its outputs out of WebAssembly memory. */
export async function runImageModel(
  model: CompiledModel,
  pixels: Float32Array<ArrayBuffer>,
  inputSize: number,
): Promise<Float32Array[]> {
  const input = new Tensor(pixels, [1, inputSize, inputSize, 3]);
  try {
    const outputs = await model.run([input]);
    const values = outputs.map((output) => Float32Array.from(output.toTypedArray()));
    outputs.forEach((output) => {
      output.delete();
    });
    return values;
  } finally {
    input.delete();
  }
}
