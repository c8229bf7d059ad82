// Checks what can be checked without Xcode or the Android SDK. It compiles nothing.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { toError } from '../../src/domain/errors';
import { ANDROID_CHECKS } from '../nativeChecks/androidChecks';
import { IOS_CHECKS } from '../nativeChecks/iosChecks';
import { prebuildProject } from '../nativeChecks/project';
import { SYNTAX_CHECKS } from '../nativeChecks/syntaxChecks';
import { runScript } from './runScript';

const CHECKS = { ...IOS_CHECKS, ...ANDROID_CHECKS, ...SYNTAX_CHECKS };

async function runChecks(projectRoot: string): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck(projectRoot);
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${toError(error).message}`);
      process.exitCode = 1;
    }
  }
}

runScript(async () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'accalmie-native-'));
  try {
    prebuildProject(projectRoot);
    await runChecks(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
});
