// Starts the relay, then Expo. When either one ends, so does the other.
import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const { RELAY_HOST = '127.0.0.1', RELAY_PORT = '5050', PORT = '8081' } = process.env;

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill();
}

function startChild(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

function startExpo(): void {
  const expoArguments = [
    'start',
    __dirname,
    '--dev-client',
    '--scheme',
    'exp+inkover',
    '--port',
    PORT,
  ];
  const env = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...process.env,
    EXPO_PUBLIC_RELAY_URL: `http://${RELAY_HOST}:${RELAY_PORT}`,
  };
  console.log(`Open http://localhost:${PORT} in Chromium for the browser preview.`);
  startChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env,
  });
}

if (!existsSync(PYTHON_PATH)) {
  console.error("The server's packages are not installed: run `npm run server:install`.");
  process.exit(1);
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
const relay = startChild(
  PYTHON_PATH,
  ['-u', '-m', 'dev', '--host', RELAY_HOST, '--port', RELAY_PORT],
  {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
createInterface(relay.stdout!).on('line', (line) => {
  console.log(line);
  if (line.startsWith('Relay listening')) startExpo();
});
