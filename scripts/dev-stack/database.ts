import { spawnSync } from 'node:child_process';

const DEFAULT_DATABASE_URL = 'postgresql://localhost/pinrow';

/** A prerequisite is missing. The message says which one and how to get it. */
export class SetupError extends Error {}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function runServerCommand(command: string[], databaseUrl: string, failureMessage: string): void {
  const { status, stderr } = spawnSync('poetry', ['run', ...command], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new SetupError(`${stderr ?? ''}\n${failureMessage}`.trim());
  }
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): void {
  runServerCommand(
    ['pinrow', '--help'],
    databaseUrl,
    "The server's packages are missing. Install Poetry, then run: poetry -C server install",
  );
  runServerCommand(
    ['pinrow', 'create-database'],
    databaseUrl,
    'PostgreSQL is not available. Start it, or set DATABASE_URL in .env.',
  );
  runServerCommand(['alembic', 'upgrade', 'head'], databaseUrl, 'The database migration failed.');
}
