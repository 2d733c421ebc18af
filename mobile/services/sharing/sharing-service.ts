interface SharedFile {
  /** What the recipient sees, with its extension. Characters that file systems reject are replaced. */
  fileName: string;
  contentType: string;
}

/** Opens the system's share sheet on a phone, and downloads the file in a browser. */
export interface SharingService {
  shareFile: (file: SharedFile & { uri: string }) => Promise<void>;
  shareBytes: (file: SharedFile & { bytes: Uint8Array<ArrayBuffer> }) => Promise<void>;
}
