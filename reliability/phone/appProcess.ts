import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const blockForever = () => new Promise<never>(() => undefined);

/**
 * One run of the app. Each storage or network call is a step. After a crash no step starts and none
 * returns, so the app's code can neither write, send nor clean up.
 */
export class AppProcess {
  readonly crashed: Promise<void>;
  private readonly abortController = new AbortController();
  private remainingBoundaryCount = Infinity;

  constructor(private readonly onStep: () => void) {
    this.crashed = new Promise((resolve) =>
      this.abortController.signal.addEventListener('abort', () => resolve()),
    );
  }

  get hasCrashed(): boolean {
    return this.abortController.signal.aborted;
  }

  crash(): void {
    this.abortController.abort();
  }

  /** Each step has two boundaries: before its effect, and before the app learns its result. */
  scheduleCrash(boundaryCount: number): void {
    this.remainingBoundaryCount = boundaryCount;
  }

  async runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    await yieldToEventLoop();
    if (!this.passBoundary()) return blockForever();
    this.onStep();
    return step().finally(() => (this.passBoundary() ? undefined : blockForever()));
  }

  /** Makes each method of `adapter` a step. All of them must be asynchronous. */
  wrapAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    const methods = Object.entries(adapter).map(([name, method]) => [
      name,
      (...args: unknown[]) => this.runStep(() => method(...args)),
    ]);
    return Object.fromEntries(methods);
  }

  private passBoundary(): boolean {
    this.remainingBoundaryCount -= 1;
    if (this.remainingBoundaryCount <= 0) this.crash();
    return !this.hasCrashed;
  }
}
