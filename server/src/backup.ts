import {backUpDatabase} from './database/backup.ts';

const sourcePath = process.env.DATABASE_PATH;
const destinationPath = process.argv[2];

if (!sourcePath || !destinationPath) {
  console.error(
    'Usage: DATABASE_PATH=<source> npm run backup -- <destination>',
  );
  process.exit(2);
}

try {
  backUpDatabase(sourcePath, destinationPath);
  console.log(`Copied ${sourcePath} to ${destinationPath}`);
} catch (error) {
  console.error(`Backup of ${sourcePath} failed. ${error}`);
  process.exitCode = 1;
}
