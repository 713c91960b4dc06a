import { MemoryFileStore } from "@/core/persistence/memory_file_store";

type Fault = "kill" | "tornWrite" | "fullDisk";

/** Files that fail at a chosen step. After a kill or a torn write, nothing reaches them again. */
export class FaultyFiles extends MemoryFileStore {
  readonly steps: string[] = [];
  isDead = false;
  isFull = false;
  /** While set, writes wait for it. */
  pause: Promise<void> | null = null;
  private planned = null;

  failAt(step: number, fault: Fault) {
    this.planned = { step: this.steps.length + step, fault };
  }

  /** The same disk, as the next launch finds it. */
  afterRestart() {
    return new FaultyFiles(new Map(this.contents));
  }

  override async write(path, content) {
    if (this.pause) await this.pause;
    const fault = this.step("write");
    if (fault === "tornWrite" || this.isFull) {
      await super.write(path, content.slice(0, content.length >> 1));
      throw new Error("The write stopped halfway");
    }
    await super.write(path, content);
  }

  override async rename(from, to) {
    if (this.step("rename")) throw new Error("The rename failed");
    await super.rename(from, to);
  }

  override async remove(path) {
    if (this.step("remove")) throw new Error("The removal failed");
    await super.remove(path);
  }

  private step(name: string): Fault | null {
    if (this.isDead) throw new Error("The app is dead");
    const fault = this.steps.push(name) - 1 === this.planned?.step ? this.planned.fault : null;
    if (fault === "fullDisk") this.isFull = true;
    else if (fault) this.isDead = true;
    if (fault === "kill") throw new Error("The app was killed");
    return fault;
  }
}
