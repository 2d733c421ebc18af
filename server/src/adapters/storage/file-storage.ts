export interface FileStorage {
  /** Resolves once `bytes` are durable. A reader never sees a partial file. */
  writeFile: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Rejects when `key` does not exist. */
  readFile: (key: string) => Promise<ReadableStream<Uint8Array>>;
  /** Succeeds when `key` does not exist. */
  deleteFile: (key: string) => Promise<void>;
}
