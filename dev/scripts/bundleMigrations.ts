/** Writes the SQL migrations into one JSON file, because Metro does not bundle .sql files. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const directory = 'src/database/migrations';
const migrations = readdirSync(directory)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));

writeFileSync(join(directory, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
