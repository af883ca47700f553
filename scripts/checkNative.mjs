// Runs the steps of both release builds that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = resolve('.cache/native');
const MAX_BYTECODE_MB = 8;
const BYTES_PER_MB = 1_000_000;
const HERMESC_PATH = resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/**
 * @param {string} command
 * @param {string[]} commandArguments
 * @returns {string} The command's standard output.
 */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkDuplicateModules() {
  // The command exits with 0 even when it finds duplicates.
  const { duplicates } = JSON.parse(runCommand('expo-modules-autolinking', ['verify', '--json']));
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`Native modules are installed more than once: ${names}`);
  }
  console.log('Autolinking found no duplicate native module');
}

function checkNativeProjects() {
  const { project, dependencies } = JSON.parse(runCommand('react-native', ['config']));
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no project for platform=${platform}`);
    }
    const libraries = Object.values(dependencies).filter(({ platforms }) => platforms[platform]);
    console.log(`${platform}: the project links ${libraries.length} React Native libraries`);
  }
}

function runCodegen() {
  runCommand('react-native', ['codegen', '--outputPath', join(OUTPUT_DIRECTORY, 'codegen')]);
  console.log('Codegen accepted every native module specification');
}

/**
 * @param {string} platform
 * @returns {string} The path of the Hermes bytecode file.
 */
function buildBytecode(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode, as a release build does.
  const compilerFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(HERMESC_PATH, [...compilerFlags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

/** @param {string} platform */
function checkBytecodeSize(platform) {
  const sizeMb = statSync(buildBytecode(platform)).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(`Bytecode for platform=${platform} exceeds MAX_BYTECODE_MB=${MAX_BYTECODE_MB}`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkDuplicateModules();
checkNativeProjects();
runCodegen();
PLATFORMS.forEach(checkBytecodeSize);
