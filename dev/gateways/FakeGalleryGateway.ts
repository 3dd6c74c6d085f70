import type { GalleryGateway } from '@/device/gallery/GalleryGateway';
import type { PermissionResult } from '@/device/types';

import type { FakeFileGateway } from './FakeFileGateway';

export interface GalleryState {
  permission: PermissionResult;
  savedUris: string[];
}

export class FakeGalleryGateway implements GalleryGateway {
  constructor(
    private readonly state: GalleryState,
    private readonly files: FakeFileGateway,
  ) {}

  get savedUris(): string[] {
    return this.state.savedUris;
  }

  async savePhoto(uri: string): Promise<void> {
    const { permission } = this.state;
    if (permission !== 'granted') throw new Error(`Cannot save with permission=${permission}`);
    await Promise.resolve();
    this.files.readUri(uri);
    this.state.savedUris = [...this.state.savedUris, uri];
  }

  setPermission(permission: PermissionResult): void {
    this.state.permission = permission;
  }
}
