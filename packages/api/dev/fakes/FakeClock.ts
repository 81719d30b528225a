import type { Clock } from '../../src/gateways/clock';

/** Stands still at the time of its creation until it is set or advanced. */
export class FakeClock implements Clock {
    private timeMs = Date.now();

    now(): Date {
        return new Date(this.timeMs);
    }

    setTime(instant: string): void {
        this.timeMs = Date.parse(instant);
    }

    advanceTime(durationMs: number): void {
        this.timeMs += durationMs;
    }
}
