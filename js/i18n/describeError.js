export function describeError(error, {t}) {
  return t([`errors.${error.code}`, 'errors.unexpected']);
}
