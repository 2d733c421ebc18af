/** At up to 4 UTF-8 bytes each, this leaves room for an extension within the usual 255-byte limit. */
const MAX_BASE_NAME_CODE_POINTS = 60;
const DEFAULT_BASE_NAME = 'Berthbook';

/** Makes a name built from user text safe as one path segment and inside a `file://` URI. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\p{Cc}\s/\\:*?"<>|%#[\]{}^`]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const truncatedName = [...baseName].slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
  return (truncatedName || DEFAULT_BASE_NAME) + extension;
}
