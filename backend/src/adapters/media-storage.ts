export interface MediaStorage {
  readonly directory: string;
}
