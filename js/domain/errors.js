/** An expected failure. Screens show the string `errors.<code>`. */
class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

/** Input that breaks a rule. Nothing has been changed. */
export class ValidationError extends CodedError {}

/** Stored data or a backup file cannot be used. */
export class StorageError extends CodedError {}

/** A device capability failed. */
export class ServiceError extends CodedError {}
