import {createDecipheriv} from 'node:crypto';
import {decryptSegment, encryptSegment, MAX_SEGMENT_TEXT_LENGTH, splitSegments, splitText} from '../segments';

const KEY = new Uint8Array(32).fill(7);

describe('encryptSegment', () => {
  it('should write AES-256-GCM that another implementation decrypts', () => {
    const bytes = Buffer.from(encryptSegment(KEY, '85 mL', 'position'), 'base64');

    const decipher = createDecipheriv('aes-256-gcm', KEY, bytes.subarray(3, 15));
    decipher.setAAD(Buffer.from('position')).setAuthTag(bytes.subarray(20, 36));

    expect(`${decipher.update(bytes.subarray(15, 20))}${decipher.final()}`).toBe('85 mL');
  });

  it('should use a new nonce for each call', () => {
    expect(encryptSegment(KEY, 'text', 'position')).not.toBe(encryptSegment(KEY, 'text', 'position'));
  });
});

describe('decryptSegment', () => {
  it('should return null for other associated data', () => {
    expect(decryptSegment(KEY, encryptSegment(KEY, 'text', 'file:0'), 'file:1')).toBeNull();
  });
});

describe('splitSegments', () => {
  it('should split segments of every padding after a round trip through bytes', () => {
    const segments = ['a', 'ab', 'abc'].map((text) => encryptSegment(KEY, text, 'position'));

    expect(splitSegments(Buffer.from(segments.join(''), 'base64').toString('base64'))).toEqual(segments);
  });
});

describe('splitText', () => {
  it('should keep a surrogate pair in one part', () => {
    const prefix = 'a'.repeat(MAX_SEGMENT_TEXT_LENGTH - 1);

    expect(splitText(`${prefix}🩸`)).toEqual([prefix, '🩸']);
  });
});
