// Usage: tsx scripts/runOnHermes.ts <entryPoint>. Runs it on the Hermes VM and exits with its status.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join('build', 'hermes');

const HERMES_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

// The globals that React Native defines and the bare VM does not.
const PRELUDE = `
  globalThis.console = { log: print, info: print, warn: print, error: print };
  // Built into current Hermes. tinybase constructs one on import, and the app never calls it.
  globalThis.TextEncoder = function () {};
  globalThis.performance = { now: Date.now };
`;

function resolveHermes(): string {
  const relativePath = HERMES_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-engine-cli has no binary for process.platform=${process.platform}`);
  }
  return require.resolve(`hermes-engine-cli/${relativePath}`);
}

function bundleForHermes(entryPoint: string): string {
  const [bundle] = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    target: 'es2020',
    banner: { js: PRELUDE },
  }).outputFiles;
  // This VM has no classes and no block scope. The "default" profile compiles both away.
  const presetOptions = { unstable_transformProfile: 'default', enableBabelRuntime: false };
  const code = transformSync(bundle.text, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', presetOptions]],
  })?.code;
  if (!code) {
    throw new Error(`Babel returned no code for entryPoint=${entryPoint}`);
  }
  return code;
}

const [entryPoint] = process.argv.slice(2);
const bundlePath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryPoint).name}.js`);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(bundlePath, bundleForHermes(entryPoint));

const { status, error } = spawnSync(resolveHermes(), ['-w', '-O', bundlePath], {
  stdio: 'inherit',
});
if (error) {
  throw error;
}
process.exitCode = status ?? 1;
