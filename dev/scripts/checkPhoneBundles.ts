import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';

import { exportBundles } from './exportBundles';
import { runScript, ScriptError } from './runScript';
import { repositoryDirectory } from './stack/stackConfigs';

const PLATFORMS = ['android', 'ios'];
const outputDirectory = path.join(repositoryDirectory, '.local/phone-bundles');
// React Native ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** The bundled modules' paths, each relative to the repository and starting with a slash. */
async function listBundledModules(platform: string): Promise<string[]> {
  const modulePaths: string[] = [];
  for await (const mapPath of glob(`_expo/static/js/${platform}/*.map`, { cwd: outputDirectory })) {
    const text = await readFile(path.join(outputDirectory, mapPath), 'utf8');
    modulePaths.push(...(JSON.parse(text) as { sources: string[] }).sources);
  }
  return modulePaths;
}

async function checkBundle(platform: string): Promise<void> {
  const modulePaths = await listBundledModules(platform);
  if (!modulePaths.includes('/index.ts')) {
    throw new ScriptError(
      `The ${platform} source map in ${outputDirectory} does not list /index.ts.`,
    );
  }
  const developmentPaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (developmentPaths.length > 0) {
    throw new ScriptError(
      `The ${platform} bundle contains modules from dev/:\n${developmentPaths.join('\n')}`,
    );
  }
  console.log(`The ${platform} bundle has ${modulePaths.length} modules, none from dev/.`);
}

runScript(async () => {
  await exportBundles({
    projectDirectory: repositoryDirectory,
    outputDirectory,
    apiUrl: 'https://api.example.com',
    exportArguments: [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
  });
  for (const platform of PLATFORMS) await checkBundle(platform);
});
