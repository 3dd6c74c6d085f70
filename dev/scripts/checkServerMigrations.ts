import { runScript } from './runScript';
import { createDatabaseIfMissing, dropDatabase } from './stack/database';
import { runFlask } from './stack/runFlask';
import { testStack } from './stack/stackConfigs';

// Fails when the schema that the migrations build from an empty database differs from the models.
runScript(async () => {
  await dropDatabase(testStack.databaseUrl);
  await createDatabaseIfMissing(testStack.databaseUrl);
  await runFlask(testStack, ['db', 'upgrade']);
  await runFlask(testStack, ['db', 'check']);
});
