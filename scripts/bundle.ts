import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
const HERMESC_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc');
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Writes `bundlePath` and its source map. Like the native builds, it leaves minifying to Hermes. */
function createBundle(entryFile: string, platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'assets', platform)}`,
  ]);
}

function assertNoDevModules(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const devModules = sourceMap.sources.filter(source => source.startsWith(DEV_DIRECTORY));
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/:\n${devModules.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  // `-w` silences the warnings about globals that React Native defines at run time.
  const flags = ['-O', '-output-source-map', '-emit-binary', '-w'];
  runCommand(path.join(HERMESC_DIRECTORY, binary), [...flags, '-out', bytecodePath, bundlePath]);
}

function printFileSize(filePath: string): void {
  const megabytes = statSync(filePath).size / 1_000_000;
  console.log(`${path.relative(PROJECT_ROOT, filePath)}: ${megabytes.toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  createBundle('index.js', platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  printFileSize(bytecodePath);

  createBundle('dev/index.js', platform, path.join(OUTPUT_DIRECTORY, `${platform}.dev.jsbundle`));
  console.log(`dev/index.js bundles for ${platform}`);
}
