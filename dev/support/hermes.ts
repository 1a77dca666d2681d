import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** The package has x64 builds only. On Apple silicon, its macOS build needs Rosetta. */
const EXECUTABLES: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const PLATFORM = `${process.platform}-${process.arch}`;
const GC_STATS_HEADING = 'GC stats:';

export const IS_HERMES_AVAILABLE = PLATFORM in EXECUTABLES;

interface HermesResult {
  /** What the script passed to the global `print`. */
  output: string;
  /**
   * The live heap after each of the script's calls to the global `gc`, including the external
   * memory of typed arrays and long strings. Every sample includes one copy of the inputs, so only
   * differences between samples are meaningful.
   */
  heapSampleBytes: number[];
}

interface GarbageCollection {
  collectionType: string;
  cause: string;
  postAllocated: number;
  postExternal: number;
}

/** Bundles `entryPath` into a script that Hermes 0.12 runs. `alias` maps package names to paths. */
export async function bundleForHermes(
  entryPath: string,
  alias: Record<string, string> = {},
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    alias,
    bundle: true,
    format: 'iife',
    target: 'es2022',
    write: false,
  });
  const result = await transformAsync(outputFiles[0]!.text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    presets: [
      [resolveModule('@react-native/babel-preset'), { dev: false, enableBabelRuntime: false }],
    ],
  });
  return result!.code!;
}

/**
 * The CLI has no file I/O, so inputs are string literals. Each has a one-character prefix, because
 * Hermes copies on `slice`: every read allocates a new string, as a native module's result does.
 */
function buildPrelude(inputs: Record<string, string[]>): string {
  const prefixedEntries = Object.entries(inputs).map(([name, texts]) => [
    name,
    texts.map(text => ` ${text}`),
  ]);
  return `(function () {
    var inputs = new Map(${JSON.stringify(prefixedEntries)});
    globalThis.countInputs = function (name) { return inputs.get(name).length; };
    globalThis.readInput = function (name, index) { return inputs.get(name)[index].slice(1); };
  })();`;
}

function parseHeapSamples(stderr: string): number[] {
  const json = stderr.slice(stderr.indexOf(GC_STATS_HEADING) + GC_STATS_HEADING.length);
  const { collections } = JSON.parse(json) as { collections: GarbageCollection[] };
  return collections
    .filter(({ collectionType, cause }) => collectionType === 'old' && cause === 'forced')
    .map(({ postAllocated, postExternal }) => postAllocated + postExternal);
}

/**
 * Runs `script` on the Hermes CLI until its task queue is empty. The script reads `inputs` with the
 * globals `countInputs(name)` and `readInput(name, index)`. Rejects on an uncaught exception. The
 * CLI ignores unhandled promise rejections, so an async script must rethrow from `setTimeout`.
 */
export async function runOnHermes(
  script: string,
  inputs: Record<string, string[]> = {},
): Promise<HermesResult> {
  if (!IS_HERMES_AVAILABLE) throw new Error(`hermes-engine-cli has no build for ${PLATFORM}`);
  const executablePath = resolveModule(`hermes-engine-cli/${EXECUTABLES[PLATFORM]}`);
  const directory = await mkdtemp(join(tmpdir(), 'placard-hermes-'));
  try {
    const scriptPath = join(directory, 'script.js');
    await writeFile(scriptPath, `${buildPrelude(inputs)}\n${script}`);
    const args = ['-O', '-w', '-gc-print-stats', scriptPath];
    const { stdout, stderr } = await promisify(execFile)(executablePath, args, {
      maxBuffer: Infinity,
    });
    return { output: stdout.trimEnd(), heapSampleBytes: parseHeapSamples(stderr) };
  } finally {
    await rm(directory, { recursive: true });
  }
}
