import { TextDecoder } from "@exodus/bytes/encoding.js";
import { JSONParser, TokenType } from "@streamparser/json";

import { BACKUP_LIMITS, BackupError, checkLimit } from "./backup_format";

// Base64 takes four characters for three bytes, and some writers escape its slashes.
const LONGEST_VALUE_BYTES = BACKUP_LIMITS.pictureBytes * 1.5;

export interface JsonPiece {
  key: string;
  /** Set when the value is an item of one of the streamed lists. */
  index: number | null;
  value: unknown;
}

/** Reads one JSON object from chunks, handing over its members and its lists' items one by one. */
export class JsonStream {
  private readonly parser: JSONParser;
  private pieces: JsonPiece[] = [];
  private depth = 0;
  private hasStarted = false;
  private bytesSincePiece = 0;

  constructor(members: readonly string[], lists: readonly string[]) {
    const paths = [...members.map((key) => `$.${key}`), ...lists.map((key) => `$.${key}.*`)];
    this.parser = new JSONParser({ paths, keepStack: false });
    keepByteOrderMarksInText(this.parser);

    let lastString = "";
    this.parser.onToken = ({ token, value }) => {
      if (!this.hasStarted && token !== TokenType.LEFT_BRACE) {
        throw new BackupError({
          cause: token === TokenType.LEFT_BRACKET ? "notBackup" : "notJson",
        });
      }
      this.hasStarted = true;
      if (token === TokenType.STRING && this.depth === 1) lastString = value as string;
      // An empty list has no items to announce it.
      if (token === TokenType.LEFT_BRACKET && this.depth === 1 && lists.includes(lastString)) {
        this.pieces.push({ key: lastString, index: null, value: [] });
      }
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth++;
      if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth--;
      if (this.depth <= 2) this.bytesSincePiece = 0;
      checkLimit("nesting", this.depth);
    };
    const counts = new Map<string, number>();
    this.parser.onValue = ({ key, value, stack }) => {
      const list = stack[1]?.key;
      if (typeof list !== "string") {
        this.pieces.push({ key: String(key), index: null, value });
        return;
      }
      const index = counts.get(list) ?? 0;
      counts.set(list, index + 1);
      this.pieces.push({ key: list, index, value });
    };
  }

  /** Returns the pieces that this chunk completes. */
  write(chunk: Uint8Array): JsonPiece[] {
    this.bytesSincePiece += chunk.length;
    try {
      this.parser.write(chunk);
    } catch (error) {
      throw error instanceof BackupError ? error : new BackupError({ cause: "notJson" });
    }
    if (this.bytesSincePiece > LONGEST_VALUE_BYTES) checkLimit("pictureBytes", Infinity);
    return this.pieces.splice(0);
  }

  end(): void {
    if (!this.parser.isEnded) {
      throw new BackupError({ cause: this.hasStarted ? "cutShort" : "notJson" });
    }
  }
}

// The library's decoder drops a U+FEFF that opens any run of text, and offers no option for it.
function keepByteOrderMarksInText(parser: JSONParser): void {
  const strings: object = Reflect.get(Reflect.get(parser, "tokenizer"), "bufferedString");
  Object.assign(strings, { decoder: new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }) });
}
