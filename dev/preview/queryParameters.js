export function getQueryParameter(name) {
  return new URLSearchParams(location.search).get(name);
}

/** Updates the URL without a navigation. A null `value` removes the parameter. */
export function setQueryParameter(name, value) {
  const url = new URL(location.href);
  if (value === null) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  history.replaceState(null, '', url);
}
