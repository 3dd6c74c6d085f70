import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './runCommand';
import { repositoryDirectory } from './stack/stackConfigs';

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  apiUrl: string;
  exportArguments: string[];
}

export async function exportBundles(options: ExportOptions): Promise<void> {
  // Metro caches modules with EXPO_PUBLIC_ values inlined, and its cache key omits those values.
  // The cache is in TMPDIR, so one directory per apiUrl keeps exports from sharing modules.
  const cacheDirectory = path.join(
    repositoryDirectory,
    'node_modules/.cache/metro',
    options.apiUrl.replace(/\W+/g, '-'),
  );
  await mkdir(cacheDirectory, { recursive: true });

  await runCommand(
    'expo',
    ['export', '--output-dir', options.outputDirectory, ...options.exportArguments],
    {
      cwd: options.projectDirectory,
      env: { EXPO_PUBLIC_API_URL: options.apiUrl, TMPDIR: cacheDirectory },
    },
  );
}
