type Entry = { deliver: () => void; timer: NodeJS.Timeout; isDue: boolean };

/** One direction of a link. Delivery is asynchronous and in order, as in TCP. */
export class DelayQueue {
  private entries: Entry[] = [];
  private isPaused = false;

  constructor(private readonly getDelayMs: () => number) {}

  enqueue(deliver: () => void): void {
    const entry: Entry = {
      deliver,
      isDue: false,
      timer: setTimeout(() => {
        entry.isDue = true;
        this.deliverDueEntries();
      }, this.getDelayMs()),
    };
    this.entries.push(entry);
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    setTimeout(() => this.deliverDueEntries(), 0);
  }

  clear(): void {
    for (const { timer } of this.entries) clearTimeout(timer);
    this.entries = [];
  }

  private deliverDueEntries() {
    while (!this.isPaused && this.entries[0]?.isDue) {
      this.entries.shift()?.deliver();
    }
  }
}
