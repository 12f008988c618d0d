import type { Fix } from '@/domain/location';
import type { EvidenceKind } from '@/domain/schemas/evidence';

// What the engine is handed, so that the same code runs on a phone, in a browser and in the simulation.

export type Unsubscribe = () => void;
export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Clock {
  /** The phone's wall clock, which may be wrong and may jump. */
  now(): number;
  /** Milliseconds that only ever rise. */
  elapsed(): number;
  after(delayMs: number, run: () => void): Unsubscribe;
}

export interface Locator {
  /** The last known fix, however old. Never waits. */
  latest(): Fix | null;
  /** Asks for a fresh fix, which reaches `onFix`. False when none can come, as when permission is denied. */
  requestFix(): boolean;
  onFix(listener: (fix: Fix) => void): Unsubscribe;
}

/** A finished photo or recording, still in the temporary place where the device put it. */
export interface Capture {
  kind: EvidenceKind;
  uri: string;
  mimeType: string;
  durationS?: number;
}

export interface KeptFile {
  /** Relative to the user's media folder, which can move. */
  localPath: string;
  sizeBytes: number;
  sha256: string;
}

export interface Piece {
  localPath: string;
  start: number;
  /** Exclusive. */
  end: number;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytesSent: number): void;
}

/** One user's evidence files. */
export interface MediaFolder {
  /** Copies a capture in under `fileName` and hashes it. Rejects one that is missing or empty. */
  keep(capture: Capture, fileName: string): Promise<KeptFile>;
  /** Null when the file is not there. */
  sizeOf(localPath: string): Promise<number | null>;
  /** An address that an image or a player can show. */
  uriOf(localPath: string, mimeType: string): Promise<string>;
  list(): Promise<string[]>;
  /** Succeeds when the file is already gone. */
  remove(localPath: string): Promise<void>;
  /** PUTs part of a file. Resolves with any HTTP reply; rejects when there is none, or on abort. */
  sendPiece(piece: Piece): Promise<{ status: number; body: string }>;
}

export interface Tokens {
  accessToken?: string;
  /** Absent in a browser, where it is an HttpOnly cookie. */
  refreshToken?: string;
}

export interface TokenStore {
  read(): Promise<Tokens>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
