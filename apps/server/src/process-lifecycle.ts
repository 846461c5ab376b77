const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs the body of a command. A failure prints its message without a stack and exits with status 1. */
export async function runCommand(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
    console.error(causes.map((cause) => (cause instanceof Error ? cause.message : String(cause))).join('\n'));
    process.exit(1);
  }
}

/** On SIGINT or SIGTERM, waits for `close` and exits. A second signal or the timeout exits at once. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      void close().then(() => process.exit(0));
    });
  }
}
