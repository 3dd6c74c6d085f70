import { runScript } from './runScript';
import { checkServerPackages } from './stack/prerequisites';
import { runFlask } from './stack/runFlask';
import { developmentStack } from './stack/stackConfigs';

runScript(async () => {
  checkServerPackages();
  await runFlask(developmentStack, process.argv.slice(2));
});
