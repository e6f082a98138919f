export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns undefined for invalid JSON, which every schema then rejects. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeJson(bytes: Uint8Array): unknown {
  return parseJson(new TextDecoder().decode(bytes));
}
