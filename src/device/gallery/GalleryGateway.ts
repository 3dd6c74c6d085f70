export interface GalleryGateway {
  /** Asks for add-only access when needed. Rejects when access is refused or the copy fails. */
  savePhoto(uri: string): Promise<void>;
}
