import { toSearchKey } from '../text';

/** Leaves out the look-alikes 0 O Q D, 1 I L, 2 Z, 5 S, 8 B, 6 G and U V. */
export const JOIN_CODE_ALPHABET = 'ACEFHJKMNPRTWXY3479';
export const JOIN_CODE_LENGTH = 8;

/** Accepts any letter case, spaces, dashes, or a whole join link. */
export function normalizeJoinCode(text: string): string {
  const code = /\/join\/([^/?#]+)/i.exec(text)?.[1] ?? text;
  return toSearchKey(code).toUpperCase();
}

export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, JOIN_CODE_LENGTH / 2)}-${joinCode.slice(JOIN_CODE_LENGTH / 2)}`;
}

export function buildJoinLink(origin: string, joinCode: string): string {
  return `${origin}/join/${joinCode}`;
}
