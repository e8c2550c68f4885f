import { statSync } from 'node:fs';
import { join } from 'node:path';

import { fonts } from '@/lib/tokens';

import { check, checkNone, checkSame, read, ROOT, run } from './tools';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_MEGABYTES = 6;
const EXPECTED_FONTS = [...Object.values(fonts), 'Ionicons'];

type Platform = (typeof PLATFORMS)[number];

export function checkBundles(folder: string): void {
  const production = exportEntry(ROOT, join(folder, 'production'));
  for (const platform of PLATFORMS) checkProductionBundle(platform, bundleOf(production, platform));
  checkSame('Only the fonts that the app uses ship', fontsOf(production), EXPECTED_FONTS);

  const dev = exportEntry(join(ROOT, 'dev'), join(folder, 'dev'));
  for (const platform of PLATFORMS) {
    const megabytes = megabytesOf(bundleOf(dev, platform));
    check(`The dev entry bundles for ${platform}: ${megabytes.toFixed(2)} MB`, megabytes > 0);
  }
}

function checkProductionBundle(platform: Platform, bundle: string): void {
  const megabytes = megabytesOf(bundle);
  check(
    `The ${platform} bytecode is within ${MAX_MEGABYTES} MB: ${megabytes.toFixed(2)} MB`,
    megabytes <= MAX_MEGABYTES,
  );

  const { sources } = JSON.parse(read(`${bundle}.map`)) as { sources: string[] };
  // Were the paths written any other way, the check below would pass whatever had shipped.
  if (!sources.includes('/index.ts')) throw new Error('Source maps no longer start at the project');
  checkNone(
    `The ${platform} bundle holds nothing from dev/ or test/`,
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
  );
}

function exportEntry(project: string, output: string): string {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', output];
  run('cli', ['export', ...platforms, ...options], project);
  return output;
}

function bundleOf(output: string, platform: Platform): string {
  const { fileMetadata } = JSON.parse(read(output, 'metadata.json')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return join(output, fileMetadata[platform].bundle);
}

function fontsOf(output: string): string[] {
  type Assets = Record<string, { name: string; type: string }>;
  const assets = Object.values(JSON.parse(read(output, 'assetmap.json')) as Assets);
  return assets.filter(({ type }) => type === 'ttf' || type === 'otf').map(({ name }) => name);
}

function megabytesOf(file: string): number {
  return statSync(file).size / 1_000_000;
}
