/** Runs the job, which must not throw, after each pause. Returns the function that stops it and waits for a run in hand. */
export function repeat(pause: number, job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => (running ??= job().finally(() => (running = undefined))), pause).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
