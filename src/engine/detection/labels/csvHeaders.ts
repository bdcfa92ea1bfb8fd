import { overlapsAny } from '../../primitives/spans';
import type { Cell, PageLayout } from '../text/layout';
import { hasDigit } from '../text/tokens';

export type TokenRange = Pick<Cell, 'tokenStart' | 'tokenEnd'>;

const MIN_FIELD_COUNT = 3;
/** The clauses of prose are longer. */
const MAX_HEADER_TOKEN_COUNT = 4;

function splitFields({ tokens, amounts }: PageLayout, cell: Cell): TokenRange[] {
  const fields: TokenRange[] = [];
  let { tokenStart } = cell;
  let isQuoted = false;
  for (let index = tokenStart; index < cell.tokenEnd; index++) {
    const token = tokens[index];
    if (token.text === '"') isQuoted = !isQuoted;
    if (token.text !== ',' || isQuoted || overlapsAny(amounts, token)) continue;
    fields.push({ tokenStart, tokenEnd: index });
    tokenStart = index + 1;
  }
  return [...fields, { tokenStart, tokenEnd: cell.tokenEnd }];
}

function isHeader({ tokens }: PageLayout, { tokenStart, tokenEnd }: TokenRange): boolean {
  return (
    tokenEnd - tokenStart <= MAX_HEADER_TOKEN_COUNT &&
    !tokens.slice(tokenStart, tokenEnd).some(({ text }) => hasDigit(text))
  );
}

/** Maps the first token's index of each field of comma-separated text to its column's header. */
export function findCsvHeaders(layout: PageLayout): Map<number, TokenRange> {
  const headersByTokenIndex = new Map<number, TokenRange>();
  let headers: TokenRange[] = [];
  for (const cell of layout.cells) {
    const fields = splitFields(layout, cell);
    if (fields.length === headers.length) {
      fields.forEach(({ tokenStart }, index) => {
        const isQuoted = layout.tokens[tokenStart]?.text === '"';
        headersByTokenIndex.set(isQuoted ? tokenStart + 1 : tokenStart, headers[index]);
      });
    } else {
      const isHeaderLine =
        fields.length >= MIN_FIELD_COUNT && fields.every((field) => isHeader(layout, field));
      headers = isHeaderLine ? fields : [];
    }
  }
  return headersByTokenIndex;
}
