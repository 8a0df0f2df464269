/** `start` is the end of the previous operation, so the range includes the operands. */
export type OperationVisitor = (operator: string, start: number, end: number) => void;

function createByteTable(characters: string): boolean[] {
  return Array.from({ length: 256 }, (_, byte) => characters.includes(String.fromCharCode(byte)));
}

const WHITESPACE = "\0\t\n\f\r ";
const IS_WHITESPACE = createByteTable(WHITESPACE);
const IS_LINE_END = createByteTable("\n\r");
const IS_TOKEN_END = createByteTable(`${WHITESPACE}()<>[]{}/%`);
/** The first byte of a number, a name or a hexadecimal string. */
const IS_OPERAND_START = createByteTable("0123456789+-./<");
const [OPENING_PARENTHESIS, CLOSING_PARENTHESIS, BACKSLASH, PERCENT_SIGN] = Array.from(
  "()\\%",
  (character) => character.charCodeAt(0),
);

function findNextByte(content: Uint8Array, start: number, table: readonly boolean[]): number {
  let offset = start;
  while (offset < content.length && !table[content[offset]]) offset++;
  return offset;
}

function readText(content: Uint8Array, start: number, end: number): string {
  let text = "";
  for (let offset = start; offset < end; offset++) text += String.fromCharCode(content[offset]);
  return text;
}

function findStringEnd(content: Uint8Array, start: number): number {
  let offset = start + 1;
  for (let depth = 1; depth > 0 && offset < content.length; offset++) {
    if (content[offset] === BACKSLASH) offset++;
    else if (content[offset] === OPENING_PARENTHESIS) depth++;
    else if (content[offset] === CLOSING_PARENTHESIS) depth--;
  }
  return offset;
}

/** The binary data of an inline image has no length, and ends before the operator EI. */
function findInlineImageEnd(content: Uint8Array, start: number): number {
  for (let offset = start; offset < content.length; offset++) {
    if (IS_WHITESPACE[content[offset + 2]] && readText(content, offset, offset + 2) === "EI") {
      return offset;
    }
  }
  return content.length;
}

/** Visits each operation of a decoded PDF content stream (ISO 32000-1, section 7.8.2). */
export function visitOperations(content: Uint8Array, visit: OperationVisitor): void {
  let operationStart = 0;
  let offset = 0;
  while (offset < content.length) {
    const byte = content[offset];
    if (IS_OPERAND_START[byte]) offset = findNextByte(content, offset + 1, IS_TOKEN_END);
    else if (byte === OPENING_PARENTHESIS) offset = findStringEnd(content, offset);
    else if (byte === PERCENT_SIGN) offset = findNextByte(content, offset, IS_LINE_END);
    else if (IS_TOKEN_END[byte]) offset++;
    else {
      const end = findNextByte(content, offset, IS_TOKEN_END);
      const operator = readText(content, offset, end);
      visit(operator, operationStart, end);
      operationStart = end;
      offset = operator === "ID" ? findInlineImageEnd(content, end) : end;
    }
  }
}

/** True when the bytes differ at most in the kind of whitespace, as where a writer wraps lines. */
export function isSameContent(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.length === second.length &&
    first.every(
      (byte, index) =>
        byte === second[index] || (IS_WHITESPACE[byte] && IS_WHITESPACE[second[index]]),
    )
  );
}
