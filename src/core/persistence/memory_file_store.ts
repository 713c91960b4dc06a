import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";

import type { FileStore } from "./file_store";

export class MemoryFileStore implements FileStore {
  constructor(readonly contents = new Map<string, string | Uint8Array>()) {}

  async list(folder: string): Promise<string[]> {
    return Array.from(this.contents.keys())
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1));
  }

  async readText(path: string): Promise<string> {
    const content = this.read(path);
    return typeof content === "string" ? content : utf8toString(content);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const content = this.read(path);
    return typeof content === "string" ? utf8fromString(content) : content;
  }

  async write(path: string, content: string | Uint8Array): Promise<void> {
    this.contents.set(path, content);
  }

  async rename(from: string, to: string): Promise<void> {
    if (this.contents.has(to)) throw new Error(`${to} already exists`);
    this.contents.set(to, this.read(from));
    this.contents.delete(from);
  }

  async remove(path: string): Promise<void> {
    this.contents.delete(path);
  }

  private read(path: string): string | Uint8Array {
    const content = this.contents.get(path);
    if (content === undefined) throw new Error(`${path} does not exist`);
    return content;
  }
}
