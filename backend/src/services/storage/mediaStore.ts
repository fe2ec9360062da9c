export interface MediaMetadata {
  mime: string;
  sizeBytes: number;
}

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** The object becomes visible only when all its bytes are stored. */
  put(key: string, bytes: Uint8Array, mime: string): Promise<void>;
  getSignedUrl(key: string, ttlSeconds: number): Promise<string>;
  /** A URL that accepts one PUT of exactly `sizeBytes`. */
  getSignedUploadUrl(key: string, sizeBytes: number, ttlSeconds: number): Promise<string>;
  /** Null when no complete object has this key. */
  getMetadata(key: string): Promise<MediaMetadata | null>;
  readBytes(key: string, range?: ByteRange): AsyncIterable<Uint8Array>;
  /** Succeeds when the key is absent. */
  delete(key: string): Promise<void>;
  deletePrefix(prefix: string): Promise<void>;
}
