// Backslash, control and format characters (which include the bidirectional controls), private-use and unassigned
// code points, and line and paragraph separators.
const UNSAFE_CHARACTER = /[\\\p{Other}\p{Line_Separator}\p{Paragraph_Separator}]/gu;
const SHORT_ESCAPES = {'\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t'};

function escapeCharacter(character) {
  return SHORT_ESCAPES[character] ?? `\\u{${character.codePointAt(0).toString(16)}}`;
}

/** Returns `text` as one line that a terminal displays without interpreting it. */
export function escapeText(text) {
  return text.replace(UNSAFE_CHARACTER, escapeCharacter);
}
