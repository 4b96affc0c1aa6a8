import path from 'node:path';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function getBinaryPath(binaryName: string): string {
  const directory = PLATFORM_DIRECTORIES[process.platform];
  if (directory === undefined) {
    throw new Error(`${binaryName} has no binary for process.platform=${process.platform}`);
  }
  return path.join(directory, process.platform === 'win32' ? `${binaryName}.exe` : binaryName);
}

export function resolveHermesCompiler(): string {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  return path.join(packageDirectory, 'hermesc', getBinaryPath('hermesc'));
}

export function resolveHermesVirtualMachine(): string {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  return path.join(packageDirectory, getBinaryPath('hermes'));
}
