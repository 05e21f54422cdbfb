export interface ContentOperation {
  operator: string;
  /** Numbers and names, as written. Strings and brackets are omitted. */
  operands: string[];
}

/** A comment, the start of a string, or a name, number or operator (ISO 32000-1, 7.2). */
const TOKEN_PATTERN = /%[^\r\n]*|\(|<<|<[^>]*>|\/?[^\0\t\n\f\r ()<>[\]{}/%]+/g;
const INLINE_IMAGE_END_PATTERN = /\sEI(?=\s|$)/g;
const OPERAND_START_PATTERN = /^[/\d+.-]/;

/** Returns the offset after the literal string whose content starts at `offset`. */
function skipString(content: string, offset: number): number {
  let index = offset;
  for (let depth = 1; depth > 0 && index < content.length; index++) {
    if (content[index] === '\\') index++;
    else if (content[index] === '(') depth++;
    else if (content[index] === ')') depth--;
  }
  return index;
}

function skipInlineImage(content: string, offset: number): number {
  INLINE_IMAGE_END_PATTERN.lastIndex = offset;
  return INLINE_IMAGE_END_PATTERN.test(content)
    ? INLINE_IMAGE_END_PATTERN.lastIndex
    : content.length;
}

/** `content` is a decoded content stream with one character for each byte. */
export function* parseContentOperations(content: string): Generator<ContentOperation> {
  const pattern = new RegExp(TOKEN_PATTERN);
  let operands: string[] = [];
  for (let match = pattern.exec(content); match; match = pattern.exec(content)) {
    const [token] = match;
    if (token === '(') {
      pattern.lastIndex = skipString(content, pattern.lastIndex);
    } else if (OPERAND_START_PATTERN.test(token)) {
      operands.push(token);
    } else if (token[0] !== '%' && token[0] !== '<') {
      if (token === 'ID') pattern.lastIndex = skipInlineImage(content, pattern.lastIndex);
      yield { operator: token, operands };
      operands = [];
    }
  }
}
