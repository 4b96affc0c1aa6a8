// Usage: tsx scripts/runOnHermes.ts <entryPoint>. Runs it on the Hermes VM and exits with its status.
import { transformSync } from '@babel/core';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join('build', 'hermes');

const HERMES_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

// The globals that React Native defines and the bare VM does not.
const PRELUDE = `
  // Built into current Hermes. tinybase constructs one on import, and the app never calls it.
  globalThis.TextEncoder = function () {};
  globalThis.nativeLoggingHook = message => print(message);
  globalThis.performance = { now: Date.now };
`;

function resolveHermes(): string {
  const relativePath = HERMES_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-engine-cli has no binary for process.platform=${process.platform}`);
  }
  return require.resolve(`hermes-engine-cli/${relativePath}`);
}

// Metro, as in a release build: its inline requires and its transforms affect speed and results.
function bundleJavaScript(entryPoint: string, bundlePath: string): void {
  runReactNativeCli([
    'bundle',
    '--platform=android',
    `--entry-file=${entryPoint}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
}

// This VM has no classes and no block scope. The preset's "default" profile compiles both away.
function transformForVirtualMachine(bundlePath: string): void {
  const presetOptions = { unstable_transformProfile: 'default', enableBabelRuntime: false };
  const code = transformSync(PRELUDE + readFileSync(bundlePath, 'utf8'), {
    filename: bundlePath,
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', presetOptions]],
  })?.code;
  if (!code) {
    throw new Error(`Babel returned no code for bundlePath=${bundlePath}`);
  }
  writeFileSync(bundlePath, code);
}

const [entryPoint] = process.argv.slice(2);
const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryPoint).name}.js`);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
bundleJavaScript(entryPoint, bundlePath);
transformForVirtualMachine(bundlePath);

const { status, error } = spawnSync(resolveHermes(), ['-w', '-O', bundlePath], {
  stdio: 'inherit',
});
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
