import type { HandModels } from '@/types/hand';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { RunModel } from './asyncTracker';

/** LiteRT's WebAssembly, as Emscripten wraps it. */
export type WasmFactory = (settings: object) => Promise<unknown>;

function printUnlessChatter(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Runs the phone's model files with LiteRT's WebAssembly build, in Node or in a browser. */
export async function loadLiteRtModels(
  createWasm: WasmFactory,
  wasmLocation: string,
  files: HandModels<string | Uint8Array>,
): Promise<RunModel> {
  // LiteRT expects to load a script that leaves this global behind. The caller has loaded it.
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: () => {},
    ModuleFactory: () =>
      createWasm({ locateFile: () => wasmLocation, printErr: printUnlessChatter }),
  });
  // It also warns wherever there is no WebGPU, which we do not use.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt('already-loaded.js').finally(() => (console.warn = warn));
  const models = {
    palm: await loadAndCompile(files.palm, { accelerator: 'wasm' }),
    landmarks: await loadAndCompile(files.landmarks, { accelerator: 'wasm' }),
  };

  return async ({ model, input }) => {
    const tensor = new Tensor(input, models[model].getInputDetails()[0].shape);
    const outputs = await models[model].run(tensor);
    const values = outputs.map((output) => new Float32Array(output.toTypedArray()));
    [tensor, ...outputs].forEach((used) => used.delete());
    return values;
  };
}
