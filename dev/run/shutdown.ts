import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { inRoot } from './paths';

/** The emulators export their data before they exit. */
export const SHUTDOWN_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

/** Holds one empty file, named `<deadline>-<pid>`, for each program that is shutting down. */
const MARKER_DIRECTORY = inRoot('.cache/shutdowns');

/** Records that this process is shutting a program down, until this process exits. */
export function markShutdown(): void {
  const markerFile = path.join(MARKER_DIRECTORY, `${Date.now() + SHUTDOWN_TIMEOUT_MS}-${process.pid}`);
  mkdirSync(MARKER_DIRECTORY, { recursive: true });
  writeFileSync(markerFile, '');
  process.on('exit', () => rmSync(markerFile, { force: true }));
}

function isShutdownPending(): boolean {
  mkdirSync(MARKER_DIRECTORY, { recursive: true });
  return readdirSync(MARKER_DIRECTORY).some((name) => Number.parseInt(name) > Date.now());
}

/** Resolves once the programs of an earlier run have saved their data and released their ports. */
export async function waitForShutdowns(): Promise<void> {
  if (isShutdownPending()) console.log('Waiting for the previous run to stop…');
  while (isShutdownPending()) await sleep(POLL_INTERVAL_MS);
}
