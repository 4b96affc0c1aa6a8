// Builds each platform's Hermes bytecode with the Metro and hermesc options of its release build.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS, runReactNativeCli, type Platform } from './reactNativeCli';

const MAX_BYTECODE_BYTES = 5_000_000;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolveHermesc(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for process.platform=${process.platform}`);
  }
  return path.join(path.dirname(require.resolve('hermes-compiler/package.json')), relativePath);
}

function bundleJavaScript(platform: Platform, bundlePath: string): void {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  // -output-source-map moves the debug information out of the bytecode.
  const options = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  execFileSync(resolveHermesc(), [...options, bundlePath], { stdio: 'inherit' });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${formatMegabytes(size)}`);
  if (size > MAX_BYTECODE_BYTES) {
    console.error(`size (${size}) exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`);
    process.exitCode = 1;
  }
}
