import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { prepareDatabase } from '@/scripts/dev-stack/database';

// Uvicorn's default keep-alive timeout equals Node's, so it could close a connection that Node reuses.
const UVICORN_OPTIONS = '--no-access-log --timeout-keep-alive 75';

export interface StackSettings {
  readonly appUrl: string;
  readonly apiUrl: string;
  readonly providersUrl: string;
  /** Null starts the in-memory API instead of the Python server. */
  readonly databaseUrl: string | null;
  /** The file that keeps the fake providers' data between runs. */
  readonly providerStatePath?: string;
  readonly target: 'browser' | 'phone';
}

function getListenVariables(url: string): { HOST: string; PORT: string } {
  const { hostname, port } = new URL(url);
  return { HOST: hostname === 'localhost' ? '127.0.0.1' : hostname, PORT: port };
}

function getApiCommand(settings: StackSettings): ConcurrentlyCommandInput {
  const { HOST, PORT } = getListenVariables(settings.apiUrl);
  if (settings.databaseUrl === null) {
    return { name: 'api', command: 'tsx dev/api-server/main.ts', env: { HOST, PORT } };
  }
  const isBrowser = settings.target === 'browser';
  return {
    name: 'api',
    command: `poetry run uvicorn dev.main:app --host ${HOST} --port ${PORT} ${UVICORN_OPTIONS}`,
    cwd: 'server',
    env: {
      DATABASE_URL: settings.databaseUrl,
      PUBLIC_URL: settings.apiUrl,
      APP_OAUTH_RETURN_URL: isBrowser ? `${settings.appUrl}/oauth.html` : 'pinrow://oauth',
      NOTION_API_URL: `${settings.providersUrl}/notion/v1`,
      NOTION_CLIENT_ID: 'pinrow-dev',
      NOTION_CLIENT_SECRET: 'pinrow-dev-secret',
    },
  };
}

function getExpoCommand(settings: StackSettings): ConcurrentlyCommandInput {
  const targetFlag = settings.target === 'browser' ? '--web' : '--dev-client';
  return {
    name: 'app',
    command: `expo start dev ${targetFlag} --port ${new URL(settings.appUrl).port}`,
    // Expo needs the terminal for its QR code and keyboard commands.
    raw: settings.target === 'phone',
    env: {
      EXPO_PUBLIC_DEV_API_URL: settings.apiUrl,
      EXPO_PUBLIC_DEV_PROVIDERS_URL: settings.providersUrl,
    },
  };
}

/** Starts the API, the fake provider servers and Expo. When one of them exits, all stop. */
export function startStack(settings: StackSettings): void {
  if (settings.databaseUrl !== null) {
    prepareDatabase(settings.databaseUrl);
  }
  const providersCommand = {
    name: 'providers',
    command: 'tsx dev/provider-servers/main.ts',
    env: { ...getListenVariables(settings.providersUrl), STATE_PATH: settings.providerStatePath },
  };
  const commands = [getApiCommand(settings), providersCommand, getExpoCommand(settings)];
  concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}
