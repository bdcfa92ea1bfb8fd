import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';
import type { AnswerBlock, AnswerRun } from '../../types/chat';
import type { TokenEntry } from '../../types/protectedText';
import { restoreParts } from '../placeholders/restoreText';

/** A private-use character. A value's index stands between two of them while Markdown is parsed. */
const DELIMITER = '\uE000';

const INVISIBLE_CHARACTER = new RegExp(`[${DELIMITER}\u200b\ufeff]`, 'g');

/** An override returns `false` for the standard rule, and `undefined` to leave the sign as text. */
const markdownParser = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: {
    // A single tilde means "about".
    del: (source) => (source.startsWith('~~') ? false : undefined),
    // An asterisk inside a word multiplies: 5*3*2 must not be shown as 532.
    emStrong: (source, _maskedSource, previousCharacter = '') =>
      /^\*(?!\*)/.test(source) && /[\w%)]/.test(previousCharacter) ? undefined : false,
  },
});

type RunStyle = Omit<AnswerRun, 'text'>;

function insertValues(text: string, values: string[], style: RunStyle): AnswerRun[] {
  return text
    .split(new RegExp(`${DELIMITER}(\\d+)${DELIMITER}`))
    .map((piece, index) =>
      index % 2 === 0
        ? { ...style, text: piece }
        : { ...style, text: values[Number(piece)], isRestored: true },
    )
    .filter((run) => run.text);
}

/** A link or an image is reduced to its text, and HTML is shown as text. */
function convertInlineTokens(tokens: Token[], values: string[], style: RunStyle = {}): AnswerRun[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    const convertChildren = (childStyle: RunStyle): AnswerRun[] =>
      'tokens' in token && token.tokens
        ? convertInlineTokens(token.tokens, values, childStyle)
        : insertValues('text' in token ? token.text : token.raw, values, childStyle);
    switch (token.type) {
      case 'strong':
        return convertChildren({ ...style, isBold: true });
      case 'em':
        return convertChildren({ ...style, isItalic: true });
      case 'del':
        return convertChildren({ ...style, isStruck: true });
      case 'codespan':
        return convertChildren({ ...style, isCode: true });
      case 'br':
        return [{ text: '\n' }];
      default:
        return /^<br ?\/?>$/i.test(token.raw) ? [{ text: '\n' }] : convertChildren(style);
    }
  });
}

function convertList(list: Tokens.List, values: string[], depth: number): AnswerBlock[] {
  // An item's own number can cite a clause or a form's line, so only "1. 1. 1." is renumbered.
  const numbers = list.items.map((item) => parseInt(item.raw, 10));
  const isRepeated = new Set(numbers).size === 1;
  return list.items.flatMap((item, index) => {
    const bullet = item.task ? (item.checked ? '☑' : '☐') : '•';
    const marker = list.ordered ? `${numbers[index] + (isRepeated ? index : 0)}.` : bullet;
    const [first, ...others] = convertBlockTokens(item.tokens, values, depth + 1);
    if (!first) return [];
    return ['runs' in first ? { ...first, marker } : first, ...others];
  });
}

function convertBlockTokens(tokens: Token[], values: string[], depth: number): AnswerBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): AnswerBlock[] => {
    switch (token.type) {
      case 'space':
      case 'checkbox':
        return [];
      case 'hr':
        return [{ kind: 'rule' }];
      case 'list':
        return convertList(token, values, depth);
      case 'blockquote':
        return convertBlockTokens(token.tokens, values, depth + 1);
      case 'table': {
        const rows = [token.header, ...token.rows].map((cells) =>
          cells.map((cell) => convertInlineTokens(cell.tokens, values, { isBold: cell.header })),
        );
        return [{ kind: 'table', rows }];
      }
      case 'heading':
        return [
          { kind: 'heading', depth, runs: convertInlineTokens([token], values, { isBold: true }) },
        ];
      case 'code':
        return [{ kind: 'code', depth, runs: insertValues(token.text, values, { isCode: true }) }];
      default:
        return [{ kind: 'paragraph', depth, runs: convertInlineTokens([token], values) }];
    }
  });
}

/** Parses an answer's Markdown, and only then inserts the real values, as plain text. */
export function restoreAnswerBlocks(rawAnswer: string, entries: TokenEntry[]): AnswerBlock[] {
  const values: string[] = [];
  const markdown = restoreParts(rawAnswer.replace(INVISIBLE_CHARACTER, ''), entries)
    .map(({ text, isRestored }) =>
      isRestored ? `${DELIMITER}${values.push(text) - 1}${DELIMITER}` : text,
    )
    .join('');
  return convertBlockTokens(markdownParser.lexer(markdown), values, 0);
}
