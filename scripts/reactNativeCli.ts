import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Returns the script's stdout. A non-zero exit status throws an error that contains it. */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, scriptPath), ...args], {
    encoding: 'utf8',
  });
}

export function runReactNativeCli(args: string[]): string {
  return runReactNativeScript('cli.js', args);
}

/** Runs Metro with the options of a native release build. */
export function bundleJavaScript(platform: Platform, entryPoint: string, bundlePath: string): void {
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryPoint}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}
