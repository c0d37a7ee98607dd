import type {Instant} from '@domain/kernel/fields';

/** A running clock that can be moved, for tests and for a sample business with a past. */
export class Clock {
  private offset = 0;

  readonly now = (): Instant => Date.now() + this.offset;

  set(to: Instant | string): void {
    this.offset = new Date(to).getTime() - Date.now();
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }

  reset(): void {
    this.offset = 0;
  }
}
