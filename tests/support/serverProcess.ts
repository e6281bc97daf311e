import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient, signIn, signUp } from './apiClient';
import { build, checkout } from './build';
import { createTestStorage } from './testStorage';

export interface CommandOptions {
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
  /** In place of the checkout's built server. */
  command?: string[];
}

let built = false;

/** The checkout's server, built if it has changed. `node` gets the given options. */
export const builtCommand = (...nodeOptions: string[]) => {
  if (!built) build('frontend', 'database', 'backend');
  built = true;
  return [
    process.execPath,
    ...nodeOptions,
    join(checkout, 'bin/work-photo-organizer.cjs'),
  ];
};

const launch = (
  args: string[],
  { env, command = builtCommand() }: CommandOptions,
) => {
  // Away from the developer's own .env and settings.
  const child = spawn(command[0]!, [...command.slice(1), ...args], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', HOST: '127.0.0.1', ...env },
  });
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code as number | null;
  });
  return { child, exited, output: () => output };
};

/** Runs `work-photo-organizer` to its end. */
export const runCommand = async (args: string[], options: CommandOptions) => {
  const { exited, output } = launch(args, options);
  return { code: await exited, output: output() };
};

/**
 * The built server as a child process. Give `env` a storage's `env` to start
 * again on the same data; without DATA_DIR it gets its own, which `stop` removes.
 */
export const startServerProcess = async (options: CommandOptions = {}) => {
  const storage = options.env?.DATA_DIR ? null : await createTestStorage();
  const env: Record<string, string> = { ...storage?.env, ...options.env };
  const { child, exited, output } = launch([], { ...options, env });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /On this computer: (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The server ended: ${output()}`)));
  });
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    return exited;
  };
  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid!,
    dataDir: env.DATA_DIR!,
    /** Starts another server on the same data. */
    env,
    output,
    exited,
    /** Signed out. */
    api: apiClient(url),
    signUp: (email?: string) => signUp(url, email),
    signIn: (email: string) => signIn(url, email),
    /** Keeps the data, and resolves to the exit code. */
    kill,
    stop: async () => {
      await kill('SIGTERM');
      await storage?.remove();
    },
  };
};

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
