const NAME = "golf-tip-notebook-writer";
const ASK_EVERY_MS = 300;

/** One tab writes at a time. The newest asks for the lock, because a share opens a new tab. */
export class WriterLock {
  private isHeld = false;

  assertHeld(): void {
    if (!this.isHeld) throw new Error("Another tab has the notebook");
  }

  acquire(handOver: () => Promise<boolean>): Promise<void> {
    if (this.isHeld) return Promise.resolve();
    return new Promise((acquired, failed) => {
      const channel = new BroadcastChannel(NAME);
      const hold = (release: () => void): void => {
        clearInterval(asking);
        this.isHeld = true;
        channel.onmessage = async () => {
          if (!(await handOver())) return;
          this.isHeld = false;
          channel.close();
          release();
        };
        acquired();
      };
      navigator.locks.request(NAME, () => new Promise<void>(hold)).catch(failed);
      const ask = (): void => channel.postMessage("hand over");
      const asking = setInterval(ask, ASK_EVERY_MS);
      ask();
    });
  }
}
