import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { execaNode } from 'execa';
import { CommandError, type Run } from './command';
import { inRoot, ROOT } from './paths';

const LOG_TAIL_LENGTH = 1500;

export interface Program {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** The text that the program prints once it accepts requests. */
  readyText: string;
}

async function createExitError({ name, logFile }: Program): Promise<CommandError> {
  const logTail = (await readFile(logFile, 'utf8')).slice(-LOG_TAIL_LENGTH);
  return new CommandError(`${name} stopped. The end of ${logFile}:\n\n${logTail}`);
}

/** Starts `program` for the duration of `run`, and resolves once it is ready. `run` fails if the program exits. */
export async function startProgram(run: Run, program: Program): Promise<void> {
  run.signal.throwIfAborted();
  const supervisor = execaNode(inRoot('dev/run/supervisor.ts'), [JSON.stringify(program)], {
    cwd: ROOT,
    nodeOptions: ['--import=tsx'],
    stdio: 'ignore',
    reject: false,
    // In its own process group, the supervisor survives a signal to the launcher's group, and Ctrl-C does not reach the
    // program. A second signal would make the Firebase CLI skip its export.
    detached: true,
  });
  run.addCleanup(() => {
    if (supervisor.connected) supervisor.disconnect();
    return supervisor;
  });
  supervisor.then(() => createExitError(program)).then(run.fail, run.fail);
  await once(supervisor, 'message');
}
