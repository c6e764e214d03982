import type { MediaStorage } from './media-storage';

export class DiskMediaStorage implements MediaStorage {
  constructor(readonly directory: string) {}
}
