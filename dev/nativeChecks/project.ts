import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** Each check throws if the prebuilt project in `projectRoot` is not as expected. */
export type NativeChecks = Record<string, (projectRoot: string) => void | Promise<void>>;

interface LinkedModule {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  appDelegateSubscribers?: string[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

function runCommand(projectRoot: string, commandLine: string): string {
  return execFileSync('npx', ['--no-install', ...commandLine.split(' ')], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Copies the app's configuration to `projectRoot` and generates both native projects there. */
export function prebuildProject(projectRoot: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectRoot, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
  runCommand(projectRoot, 'expo prebuild --no-install');
}

export function listExpoModules(
  projectRoot: string,
  platform: 'apple' | 'android',
): LinkedModule[] {
  const output = runCommand(projectRoot, `expo-modules-autolinking resolve -p ${platform} --json`);
  return JSON.parse(output).modules;
}

/** Returns the directory of every Expo module and React Native library that Gradle builds. */
export function listAndroidLibraryDirectories(projectRoot: string): string[] {
  const commandLine = 'expo-modules-autolinking react-native-config -p android --json';
  const libraries = Object.values<{ platforms: { android: { sourceDir: string } } }>(
    JSON.parse(runCommand(projectRoot, commandLine)).dependencies,
  );
  return [
    ...libraries.map(({ platforms }) => platforms.android),
    ...listExpoModules(projectRoot, 'android').flatMap(({ projects = [] }) => projects),
  ].map(({ sourceDir }) => sourceDir);
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join(directory, filePath));
}
