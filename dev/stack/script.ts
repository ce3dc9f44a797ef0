import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './local-stacks';

/** Something for the developer to put right. It is shown as one line, without a stack trace. */
export class Problem extends Error {}

const cleanUps: (() => unknown)[] = [];
let exiting = false;

/** Runs `cleanUp` however the script ends, latest first. */
export function onExit(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

async function runCleanUps(keptCount = 0): Promise<void> {
  while (cleanUps.length > keptCount) await cleanUps.pop()?.();
}

/** Runs `task`, and then stops all that it started. Scopes must not overlap. */
export async function runInScope<Result>(task: () => Promise<Result>): Promise<Result> {
  const outerCount = cleanUps.length;
  const result = await task();
  await runCleanUps(outerCount);
  return result;
}

export async function exit(code: number): Promise<void> {
  if (exiting) return;
  exiting = true;
  await runCleanUps();
  process.exit(code);
}

export function fail(error: unknown): void {
  if (!exiting) console.error(error instanceof Problem ? error.message : error);
  void exit(1);
}

/** Runs a script's body, which may give an exit code, and then stops all that it started. */
export function script(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exit(130));
  process.on('uncaughtException', fail);
  main().then((code) => exit(code ?? 0), fail);
}

type Options = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export interface Program {
  child: ChildProcess;
  exitCode: Promise<number>;
}

/** Starts a program that ends with the script at the latest. */
export function start(command: string, args: string[], options: Options = {}): Program {
  if (exiting) throw new Error(`Cannot start "${command}" while the script is exiting`);
  const env = { ...process.env, ...options.env };
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  const exitCode = once(child, 'exit').then(() => child.exitCode ?? 1);
  onExit(() => child.kill('SIGINT') && exitCode);
  return { child, exitCode };
}

/** Runs a program that has to succeed. */
export async function run(command: string, args: string[], options?: Options): Promise<void> {
  const code = await start(command, args, options).exitCode;
  if (code !== 0) throw new Problem(`"${command} ${args.join(' ')}" failed.`);
}
