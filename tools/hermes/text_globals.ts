import { TextDecoder } from "expo/src/winter/TextDecoder";

class TextEncoder {
  encode(text: string): Uint8Array {
    const binary = unescape(encodeURIComponent(text));
    return Uint8Array.from(binary, (byte) => byte.charCodeAt(0));
  }
}

Object.assign(globalThis, { TextDecoder, TextEncoder });
