import { createWriteStream } from 'node:fs';
import { execa } from 'execa';
import { Problem, type Run } from './command';

const LAST_WORDS_LENGTH = 1500;
/** The emulators save their data when asked to stop. */
const TIME_TO_STOP_MS = 60_000;

interface Program {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** What it prints once it can be used. */
  readyWhen: string;
}

/** Starts a program that lasts as long as the run, and waits until it is ready. The run fails if it stops by itself. */
export function startProgram(run: Run, { name, command, args, cwd, env, logFile, readyWhen }: Program): Promise<void> {
  run.ending.throwIfAborted();
  const child = execa(command, args, {
    cwd,
    env,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // Out of the terminal's reach it is told to stop only once. A second signal would make Firebase skip its saving.
    detached: true,
    forceKillAfterDelay: TIME_TO_STOP_MS,
  });
  run.atEnd(() => {
    child.kill('SIGTERM');
    return child;
  });

  let lastWords = '';
  child.all.pipe(createWriteStream(logFile));
  void child.then(() => run.fail(new Problem(`${name} stopped. The end of ${logFile}:\n\n${lastWords}`)));
  return new Promise((ready) => {
    child.all.on('data', (chunk) => {
      lastWords = lastWords.slice(-LAST_WORDS_LENGTH) + String(chunk);
      if (lastWords.includes(readyWhen)) ready();
    });
  });
}
