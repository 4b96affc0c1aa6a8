// Builds each platform's Hermes bytecode with the Metro and hermesc options of its release build.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolveHermesCompiler } from './hermesBinary';
import { bundleJavaScript, PLATFORMS } from './reactNativeCli';

const MAX_BYTECODE_BYTES = 5_000_000;

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  // -output-source-map moves the debug information out of the bytecode.
  const options = ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath];
  execFileSync(resolveHermesCompiler(), [...options, bundlePath], { stdio: 'inherit' });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, 'index.js', bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${formatMegabytes(size)}`);
  if (size > MAX_BYTECODE_BYTES) {
    console.error(`size (${size}) exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`);
    process.exitCode = 1;
  }
}
