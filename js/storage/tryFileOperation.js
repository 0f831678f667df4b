import {ServiceError} from '../domain/errors';

/** For a file operation that a later commit or start repeats. Resolves to false if the file system refused it. */
export async function tryFileOperation(runOperation) {
  try {
    await runOperation();
    return true;
  } catch (error) {
    if (error instanceof ServiceError) {
      return false;
    }
    throw error;
  }
}
