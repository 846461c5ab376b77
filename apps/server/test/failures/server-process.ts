import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from 'vitest';
import { RECOVERY_TIMEOUT } from './paused-calls.ts';

const ENTRY_PATH = join(import.meta.dirname, '../../src/main.ts');

/** The production entry as a child process. */
export class ServerProcess {
  environment: Record<string, string> = {};
  /** The standard output and error of the latest run. */
  #output = '';
  #child: ChildProcess | null = null;
  #exitCode: Promise<number | null> = Promise.resolve(null);

  get isRunning(): boolean {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  /** Resolves when the server listens, and rejects with its output when it exits first. */
  start(): Promise<void> {
    const child = spawn(process.execPath, [ENTRY_PATH], { env: { ...process.env, ...this.environment } });
    this.#child = child;
    this.#exitCode = once(child, 'close').then(() => child.exitCode);
    this.#output = '';
    return new Promise((resolve, reject) => {
      const appendOutput = (chunk: Buffer): void => {
        this.#output += chunk.toString();
        if (this.#output.includes('Server listening')) {
          resolve();
        }
      };
      child.stdout.on('data', appendOutput);
      child.stderr.on('data', appendOutput);
      child.on('close', () => reject(new Error(`The server exited: ${this.#output}`)));
    });
  }

  /** Waits for `text` in what the server prints after this call. */
  async waitForOutput(text: string): Promise<void> {
    const startIndex = this.#output.length;
    await expect.poll(() => this.#output.slice(startIndex), RECOVERY_TIMEOUT).toContain(text);
  }

  /** Returns the exit code, which is null when `signal` ended the process. */
  stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<number | null> {
    this.#child?.kill(signal);
    return this.#exitCode;
  }
}
