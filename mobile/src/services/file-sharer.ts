export interface DownloadSource {
  type: 'download';
  url: string;
  headers: Record<string, string>;
}

export interface LocalSource {
  type: 'local';
  uri: string;
}

export type SharedFileSource =
  DownloadSource | LocalSource | { type: 'content'; content: string | Uint8Array };

export interface SharedFile {
  fileName: string;
  mime: string;
  source: SharedFileSource;
}

export interface FileSharer {
  /** Opens the share sheet. Resolves on cancellation too, and rejects while another sheet is open. */
  shareFile(file: SharedFile): Promise<void>;
}
