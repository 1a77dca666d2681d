// Verifies the production bundles as far as is possible without a phone SDK. Run after `npm run build`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';

const ROOT = resolve(import.meta.dirname, '..');
const MOBILE = join(ROOT, 'apps/mobile');
const NODE_MODULES = join(ROOT, 'node_modules');
const HERMES_BIN = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const PLATFORMS = ['ios', 'android'];
const MAX_FIRST_SCREEN_BYTES = 490_000;

const outputDirectory = mkdtempSync(join(tmpdir(), 'placard-bundles-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function runCommand(cwd, command, ...args) {
  return execFileSync(command, args.flat(), { cwd, encoding: 'utf8', maxBuffer: 2 ** 26 });
}

function checkSources(name, ...sourceMapPaths) {
  const sources = sourceMapPaths
    .flatMap(path =>
      readJson(path).sources.map(source => relative(ROOT, resolve(dirname(path), source))),
    )
    .filter(source => !source.includes('node_modules'));
  assert.ok(
    sources.some(source => source.startsWith('packages/')),
    `${name}: no project sources`,
  );
  const devSources = sources.filter(source => /^dev\/|\/(test|e2e)\//.test(source));
  assert.deepEqual(devSources, [], `${name}: the bundle contains dev or test sources`);
  console.info(`${name}: ${sources.length} project files, none from dev/ or test/`);
}

function checkPhoneBundle(platform) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  runCommand(
    MOBILE,
    'npx',
    ['react-native', 'bundle', '--platform', platform, '--dev', 'false'],
    ['--entry-file', 'index.js', '--minify', 'false'],
    ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  );
  checkSources(platform, `${bundlePath}.map`);

  // hermes-compiler has no Linux binary for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') return;
  const hermesc = join(NODE_MODULES, 'hermes-compiler/hermesc', HERMES_BIN, 'hermesc');
  runCommand(MOBILE, hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.info(`${platform}: compiled to Hermes bytecode`);
}

function checkAutolinking() {
  const linked = JSON.parse(runCommand(MOBILE, 'npx', ['react-native', 'config'])).dependencies;
  const nativeLibraries = ['apps/mobile', 'apps/shared']
    .flatMap(workspace => Object.keys(readJson(join(ROOT, workspace, 'package.json')).dependencies))
    .filter(name => existsSync(join(NODE_MODULES, name, 'android/src')));
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert.ok(linked[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
  console.info(`${new Set(nativeLibraries).size} native libraries are autolinked`);
}

function checkCodegen(platform) {
  const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
  const script = join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  runCommand(MOBILE, 'node', [script, '-p', '.', '-t', platform, '-o', codegenDirectory]);
  const files = readdirSync(codegenDirectory, { recursive: true });
  assert.ok(
    files.some(file => file.includes('rnscreens')),
    `${platform}: codegen has no rnscreens`,
  );
  console.info(`${platform}: codegen succeeded`);
}

function checkWebBundle() {
  const webDirectory = join(outputDirectory, 'web');
  runCommand(join(ROOT, 'apps/web'), 'npx', [
    'vite',
    'build',
    '--sourcemap',
    '--emptyOutDir',
    '--outDir',
    webDirectory,
  ]);
  const assetDirectory = join(webDirectory, 'assets');
  const sourceMaps = readdirSync(assetDirectory).filter(file => file.endsWith('.js.map'));
  assert.notEqual(sourceMaps.length, 0, 'web: no source maps');
  checkSources('web', ...sourceMaps.map(file => join(assetDirectory, file)));
}

/** The first screen needs the scripts that the page names, and one language's messages. */
function checkFirstScreenSize() {
  const webDirectory = join(ROOT, 'apps/web/dist');
  const getGzipBytes = name => gzipSync(readFileSync(join(webDirectory, 'assets', name))).length;
  const scriptNames = readFileSync(join(webDirectory, 'index.html'), 'utf8').match(
    /(?<=assets\/)[^"]+\.js/g,
  );
  const messageNames = readdirSync(join(webDirectory, 'assets')).filter(name =>
    name.startsWith('messages-'),
  );
  const byteCount = scriptNames
    .map(getGzipBytes)
    .reduce((sum, size) => sum + size, Math.max(...messageNames.map(getGzipBytes)));
  assert.ok(
    byteCount <= MAX_FIRST_SCREEN_BYTES,
    `web: the first screen needs ${byteCount} bytes of script, over ${MAX_FIRST_SCREEN_BYTES}`,
  );
  console.info(`web: the first screen needs ${byteCount} bytes of gzipped script`);
}

checkSources('server', join(ROOT, 'servers/api/dist/server.js.map'));
checkSources('import', join(ROOT, 'servers/api/dist/import.js.map'));
checkWebBundle();
checkFirstScreenSize();
checkAutolinking();
for (const platform of PLATFORMS) {
  checkPhoneBundle(platform);
  checkCodegen(platform);
}
