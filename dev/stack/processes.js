import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './config.js';

const STOP_TIMEOUT_MS = 60_000;
const cleanupTasks = [];
let isExiting = false;

/** A failure that is reported as its message alone, without a stack trace. */
export class CommandError extends Error {}

/** Cleanup tasks run in reverse order when the command ends, fails or is interrupted. */
export function addCleanupTask(task) {
  cleanupTasks.push(task);
}

async function exitCommand(exitCode, error) {
  if (isExiting) return;
  isExiting = true;
  if (error) {
    const isExpected = error instanceof CommandError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isExpected ? error.message : error);
  }
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
  process.exit(exitCode);
}

/** Runs a command-line program, and stops every process it started however it ends. */
export function runCommand(main, { interruptExitCode = 130 } = {}) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitCommand(interruptExitCode));
  }
  process.on('uncaughtException', (error) => exitCommand(1, error));
  main().then(
    () => exitCommand(0),
    (error) => exitCommand(1, error),
  );
}

/**
 * Returns `{ exited }`, a promise of the exit code. The process gets its own group, so that Ctrl-C
 * reaches it exactly once, through the cleanup: on a second SIGINT the Firebase CLI exits unsaved.
 */
export function startProcess(
  command,
  args,
  { env, cwd = ROOT_DIRECTORY, output = 'inherit' } = {},
) {
  if (isExiting) throw new CommandError(`Interrupted before ${command} started.`);
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', ...env },
    stdio: ['ignore', output, output],
    detached: true,
  });
  const exited = new Promise((resolve) => child.on('close', (exitCode) => resolve(exitCode ?? 1)));

  addCleanupTask(async () => {
    child.kill('SIGINT');
    const outcome = await Promise.race([exited, setTimeout(STOP_TIMEOUT_MS, 'timeout')]);
    if (outcome === 'timeout') process.kill(-child.pid, 'SIGKILL');
  });
  return { exited };
}
