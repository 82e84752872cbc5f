import { Command } from 'commander';

import { systemClock } from './clock';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { grantModerator } from './moderation/grant-moderator';
import { formatImportReport } from './osm-import/format-report';
import { importOsm } from './osm-import/import-osm';

const FEATURES_PER_PROGRESS_LINE = 500;

async function withDatabase<Result>(run: (database: Database) => Promise<Result>): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl || !URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must be set to the address of a PostgreSQL database');
  }
  const connection = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(connection);
    return await run(connection.database);
  } finally {
    await connection.pool.end();
  }
}

function printProgress(featureCount: number): void {
  if (featureCount % FEATURES_PER_PROGRESS_LINE !== 0) return;
  // On a terminal, each line overwrites the previous one.
  process.stderr.write(`Read ${featureCount} features…${process.stderr.isTTY ? '\r' : '\n'}`);
}

const program = new Command('admin').description('Administers the database at DATABASE_URL.');

program
  .command('import-osm')
  .description('import or update venues from OpenStreetMap')
  .argument('<file>', 'a GeoJSON export from osmium or Overpass Turbo')
  .action(async (filePath: string) => {
    const report = await withDatabase((database) =>
      importOsm(database, filePath, systemClock.now(), printProgress),
    );
    console.log(formatImportReport(report));
  });

program
  .command('grant-moderator')
  .description('make an account a moderator, and create it if necessary')
  .argument('<email>', 'the address with which the moderator signs in')
  .action(async (address: string) => {
    const email = await withDatabase((database) =>
      grantModerator(database, address, systemClock.now()),
    );
    console.log(`${email} is a moderator.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
