// Usage: tsx scripts/runOnHermes.ts <entryPoint>. Runs it on the Hermes VM and exits with its status.
import { transformSync } from '@babel/core';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveHermesVirtualMachine } from './hermesBinary';
import { bundleJavaScript } from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join('build', 'hermes');

// The globals that React Native defines and the bare VM does not.
const PRELUDE = `
  // Built into current Hermes. tinybase constructs one on import, and the app never calls it.
  globalThis.TextEncoder = function () {};
  globalThis.nativeLoggingHook = message => print(message);
  globalThis.performance = { now: Date.now };
`;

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
// Metro, as in a release build: its inline requires and its transforms affect speed and results.
bundleJavaScript('android', entryPoint, bundlePath);
transformForVirtualMachine(bundlePath);

const { status, error } = spawnSync(resolveHermesVirtualMachine(), ['-w', '-O', bundlePath], {
  stdio: 'inherit',
});
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
