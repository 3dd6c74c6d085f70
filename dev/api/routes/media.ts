import type { UploadedMedia, User } from '@/shared/api/types';

import type { ApiState } from '../ApiState';
import { HttpError } from '../http';

const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MP4_SIGNATURE = [...'ftyp'].map((character) => character.charCodeAt(0));
const MP4_SIGNATURE_OFFSET = 4;

function containsAt(bytes: Uint8Array, expected: ArrayLike<number>, offset: number): boolean {
  return Array.from(expected).every((byte, index) => bytes[offset + index] === byte);
}

function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && containsAt(left, right, 0);
}

function hasFormatOfKind(bytes: Uint8Array, kind: string): boolean {
  return kind === 'photo'
    ? containsAt(bytes, JPEG_SIGNATURE, 0)
    : containsAt(bytes, MP4_SIGNATURE, MP4_SIGNATURE_OFFSET);
}

function getTextField(form: FormData, name: string): string | null {
  const value = form.get(name);
  return typeof value === 'string' ? value : null;
}

export async function uploadMedia(
  state: ApiState,
  user: User,
  form: FormData,
): Promise<UploadedMedia> {
  const mediaId = getTextField(form, 'mediaId');
  const inspectionId = getTextField(form, 'inspectionId');
  const kind = getTextField(form, 'kind');
  const file = form.get('file');
  if (
    !mediaId ||
    !inspectionId ||
    !(kind === 'photo' || kind === 'voice') ||
    !(file instanceof Blob)
  ) {
    throw new HttpError(422, { code: 'invalid_request', text: 'The request is not valid.' });
  }
  if (file.size > MAX_MEDIA_BYTES) {
    throw new HttpError(413, { code: 'payload_too_large', text: 'The file is larger than 10 MB.' });
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (!hasFormatOfKind(bytes, kind)) {
    throw new HttpError(415, {
      code: 'unsupported_media',
      text: 'The file format is not supported.',
    });
  }

  const stored = state.media.get(mediaId);
  if (!stored) {
    const findingId = getTextField(form, 'findingId');
    state.media.set(mediaId, { mediaId, authorId: user.id, inspectionId, findingId, kind, bytes });
  } else if (
    stored.authorId !== user.id ||
    stored.inspectionId !== inspectionId ||
    !areBytesEqual(stored.bytes, bytes)
  ) {
    throw new HttpError(409, {
      code: 'media_conflict',
      text: 'Another file is stored under this id.',
    });
  }
  return { remoteUrl: `https://api.example.com/media/${mediaId}` };
}

export function downloadMedia(state: ApiState, user: User, mediaId: string): Uint8Array {
  const stored = state.media.get(mediaId);
  if (stored?.authorId !== user.id) {
    throw new HttpError(404, { code: 'not_found', text: 'The file does not exist.' });
  }
  return stored.bytes;
}
