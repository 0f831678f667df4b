/** Returns the error with which a native module's promise rejects. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}
