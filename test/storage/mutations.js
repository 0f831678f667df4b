import fc from 'fast-check';

const MUTATORS = {
  changeByte: (bytes, offset, value) => [
    bytes.subarray(0, offset),
    Buffer.of(bytes[offset] + value),
    bytes.subarray(offset + 1),
  ],
  insertByte: (bytes, offset, value) => [bytes.subarray(0, offset), Buffer.of(value), bytes.subarray(offset)],
  deleteRange: (bytes, offset, length) => [bytes.subarray(0, offset), bytes.subarray(offset + length)],
  repeatRange: (bytes, offset, length) => [bytes.subarray(0, offset + length), bytes.subarray(offset)],
  zeroRange: (bytes, offset, length) => [
    bytes.subarray(0, offset),
    Buffer.alloc(length),
    bytes.subarray(offset + length),
  ],
  truncateFile: (bytes, offset) => [bytes.subarray(0, offset)],
};

export const mutationArbitrary = fc.noBias(
  fc.record({
    type: fc.constantFrom(...Object.keys(MUTATORS)),
    offset: fc.nat(),
    operand: fc.integer({min: 1, max: 255}),
  }),
);

/** Returns a mutated copy of the Buffer `bytes`. */
export function applyMutation(bytes, {type, offset, operand}) {
  return Buffer.concat(MUTATORS[type](bytes, offset % bytes.length, operand));
}
