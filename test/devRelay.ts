import { execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

/** Starts the relay's development entry on a free loopback port, with its own database. */
export async function startDevRelay(specialistsDirectory = '') {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///inkover_dev');
  databaseUrl.pathname = `/inkover_test_${crypto.randomUUID().slice(0, 8)}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_URL: '',
      SPECIALISTS_DIRECTORY: specialistsDirectory,
    },
  };
  const child = spawn(PYTHON_PATH, ['-m', 'dev', '--port', '0'], options);

  const url = await new Promise<string>((resolve, reject) => {
    let errorOutput = '';
    child.stderr.on('data', (data) => (errorOutput += data));
    child.stdout.once('data', (data) => resolve(/http:\S+/.exec(String(data))![0]));
    child.once('error', () =>
      reject(new Error('server/.venv is missing: run npm run server:install')),
    );
    child.once('close', () => reject(new Error(`The relay exited: ${errorOutput}`)));
  });

  function stopRelay(): void {
    child.kill();
    const script = 'from dev import database; database.drop_database(database.get_database_url())';
    execFileSync(PYTHON_PATH, ['-c', script], options);
  }

  return { url, stopRelay };
}
