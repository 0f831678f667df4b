import {readFileSync} from 'node:fs';

// Jest cannot run Kotlin, so this test checks the source text.
const SOURCE_PATH = require.resolve('../../android/app/src/main/java/app/milli/diary/MainActivity.kt');

describe('MainActivity.onCreate', () => {
  it('should dismiss dialogs after super.onCreate has restored them', () => {
    expect(readFileSync(SOURCE_PATH, 'utf8')).toMatch(
      /super\.onCreate\(savedInstanceState\)\s+dismissRestoredDialogs\(\)/,
    );
  });
});
