import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  getOutput: () => string;
  /** Sends `signal`, and resolves to the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs `node` with `args` and only `env`, and resolves once Fastify has logged its address. */
export function spawnServer(args: string[], env: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, { env: { ...env, NODE_ENV: 'production' } });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const chunks: Buffer[] = [];
  const getOutput = (): string => Buffer.concat(chunks).toString();
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));

  function stop(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function resolveWhenListening() {
      const url = /listening at (http:[\w.:/]+)"/.exec(getOutput())?.[1];
      if (!url) return;
      child.stdout.off('data', resolveWhenListening);
      resolve({ url, getOutput, stop });
    });
    void exitCode.then((code) => reject(new Error(`exit code ${code}: ${getOutput()}`)));
  });
}
