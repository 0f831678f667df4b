const typedArrayPrototype = Object.getPrototypeOf(Uint8Array.prototype);

// Node defines these. Hermes 250829098.0.17 (lib/VM/JSLib) and React Native 0.86 do not.
const MISSING_APIS = [
  [global, ['Atomics', 'Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer']],
  [global, ['ReadableStream', 'structuredClone', 'TextDecoder', 'WebAssembly']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [ArrayBuffer.prototype, ['resize', 'transfer']],
  [typedArrayPrototype, ['toReversed', 'toSorted', 'with']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  // Implemented on Android only.
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

/** Removes the APIs that Hermes lacks from the calling test file's global scope. */
export function emulateHermes() {
  for (const [owner, propertyNames] of MISSING_APIS) {
    for (const propertyName of propertyNames) {
      delete owner[propertyName];
    }
  }
  // @exodus/bytes selects its Hermes implementations by this global.
  global.HermesInternal = {};
}
