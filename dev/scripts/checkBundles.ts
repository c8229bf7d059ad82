// Exports the production bundles, prints their sizes, and fails if one holds dev or test code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { computeSum } from '../../src/domain/statistics/descriptive';
import { runScript } from './runScript';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/(dev|test|src\/__tests__)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function checkPlatform(outputDirectory: string, platform: string): void {
  const readText = (fileName: string): string =>
    readFileSync(path.join(outputDirectory, fileName), 'utf8');
  const getSizeMb = (fileName: string): number =>
    statSync(path.join(outputDirectory, fileName)).size / 1e6;
  const { bundle, assets }: PlatformFiles = JSON.parse(readText('metadata.json')).fileMetadata[
    platform
  ];
  const sources: string[] = JSON.parse(readText(`${bundle}.map`)).sources;

  // Confirms the form of the paths that NON_PRODUCTION_SOURCE expects.
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`the ${platform} source map must list /app/App.tsx`);
  }
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${unexpectedSources.join(', ')}`);
  }
  const assetSizeMb = computeSum(assets.map((asset) => getSizeMb(asset.path)));
  console.log(
    `${platform}: Hermes bundle ${getSizeMb(bundle).toFixed(1)} MB from ${sources.length} modules, ` +
      `${assets.length} assets of ${assetSizeMb.toFixed(1)} MB`,
  );
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'accalmie-export-'));
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    execFileSync(
      'npx',
      ['expo', 'export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
      {
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    PLATFORMS.forEach((platform) => checkPlatform(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

runScript(main);
