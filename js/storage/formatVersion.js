import {StorageError} from '../domain/errors';

export const STORAGE_FORMAT_VERSION = 1;

/** `formatVersion` must come from authenticated data, so that damage cannot pass for a newer format. */
export function assertSupportedFormat(formatVersion) {
  if (formatVersion > STORAGE_FORMAT_VERSION) {
    throw new StorageError(
      'newer_format',
      `formatVersion is ${formatVersion}; the maximum is ${STORAGE_FORMAT_VERSION}`,
    );
  }
}
