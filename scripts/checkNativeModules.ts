// Runs the two steps of a native build that need no SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { packages as lockedPackages } from '../package-lock.json';
import {
  PLATFORMS,
  runReactNativeCli,
  runReactNativeScript,
  type Platform,
} from './reactNativeCli';

interface NativeLibrary {
  name: string;
  codegenConfig: { name: string };
}

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

const CODEGEN_DIRECTORY = 'build/codegen';
const SPEC_DIRECTORIES: Record<Platform, string> = {
  android: `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/jni`,
  ios: `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`,
};

/** Includes transitive dependencies, which autolinking omits until package.json lists them. */
function findNativeLibraries(): NativeLibrary[] {
  return Object.keys(lockedPackages)
    .map(packageDirectory => `./${packageDirectory}/package.json`)
    .filter(existsSync)
    .map(manifestPath => JSON.parse(readFileSync(manifestPath, 'utf8')))
    .filter(manifest => manifest.codegenConfig !== undefined && manifest.name !== 'react-native');
}

function runCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  // `react-native codegen` lacks --forceOutputPath, so it would write into node_modules.
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
    '--forceOutputPath',
  ]);
}

function hasGeneratedSpec(platform: Platform, specName: string): boolean {
  const directory = SPEC_DIRECTORIES[platform];
  const moduleSpecPath = `${directory}/${specName}${platform === 'ios' ? 'JSI' : ''}.h`;
  const componentSpecPath = `${directory}/react/renderer/components/${specName}/Props.h`;
  return existsSync(moduleSpecPath) || existsSync(componentSpecPath);
}

const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
const libraries = findNativeLibraries();
assert(libraries.length > 0, 'no installed package has a codegenConfig');
runCodegen();

for (const platform of PLATFORMS) {
  assert(config.project[platform], `react-native config found no ${platform} project`);
  for (const { name, codegenConfig } of libraries) {
    assert(
      config.dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`,
    );
    assert(
      hasGeneratedSpec(platform, codegenConfig.name),
      `${name} has no ${platform} codegen output`,
    );
  }
  console.log(`${platform}: ${libraries.length} libraries autolinked, with generated specs`);
}
