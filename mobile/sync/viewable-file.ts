import type { LocalFile } from '@/services/media/media-service';
import type { StoredFile } from '@berthbook/domain/schemas/document';

/** A scan or attachment wherever it is: on the server, in the outbox, or picked and not yet saved. */
export type ViewableFile =
  | ({ location: 'server' } & StoredFile)
  | ({ location: 'outbox'; id: string } & Omit<LocalFile, 'uri'>)
  | ({ location: 'draft'; id: string } & LocalFile);

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/heic': 'heic', 'application/pdf': 'pdf' } as const;

/** The system's previewer and share sheet go by a file's extension. */
export function buildFileName(baseName: string, contentType: LocalFile['contentType']): string {
  return `${baseName}.${FILE_EXTENSIONS[contentType]}`;
}
