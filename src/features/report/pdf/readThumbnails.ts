import type { FileGateway } from '@/device/files/FileGateway';
import type { Photo } from '@/domain/finding';

/**
 * Base64 by photo id, because the print web view loads no local file. An unreadable file gets no
 * entry, and the report marks its photo as missing.
 */
export async function readThumbnails(
  files: FileGateway,
  photos: Photo[],
): Promise<Map<string, string>> {
  const results = await Promise.allSettled(
    photos.map(
      async ({ id, thumbnailPath }) => [id, await files.readBase64(thumbnailPath)] as const,
    ),
  );
  return new Map(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}
