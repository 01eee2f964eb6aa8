import type { FeedClock } from './feedClock';

/** Calls `tick` at an interval, never before the last call has finished. Time spent paused is not caught up. */
export class Ticker {
  /** Undefined while paused, which it is at first. */
  private intervalMs: number | undefined;
  private running: AbortController | undefined;
  private cancelTimer: (() => void) | undefined;

  /** `tick` resolves with whether it ran to its end. One that was cut short is made up for on resuming. */
  constructor(
    private readonly clock: FeedClock,
    private readonly tick: (signal: AbortSignal) => Promise<boolean>,
    private lastStart: number,
  ) {}

  runEvery(intervalMs: number): void {
    if (intervalMs === this.intervalMs) return;
    this.intervalMs = intervalMs;
    this.schedule();
  }

  pause(): void {
    this.intervalMs = undefined;
    this.cancelTimer?.();
    this.running?.abort();
  }

  private schedule(): void {
    this.cancelTimer?.();
    if (this.intervalMs === undefined || this.running) return;
    // The device's clock may have been set back.
    const waited = Math.max(0, this.clock.now() - this.lastStart);
    this.cancelTimer = this.clock.after(Math.max(0, this.intervalMs - waited), () => void this.run());
  }

  private async run(): Promise<void> {
    const start = this.clock.now();
    this.running = new AbortController();
    if (await this.tick(this.running.signal)) this.lastStart = start;
    this.running = undefined;
    this.schedule();
  }
}
