import { getSpanText } from '../../primitives/spans';
import type { ModelSession } from '../../runtime/inference';
import { yieldToEventLoop } from '../../runtime/scheduling';
import type { Candidate } from '../candidate';
import { layoutPlainText } from '../plainText';
import { analyzeLayout, type PageLayout } from '../text/layout';
import { decodeCandidates, type Tag, type TokenScores } from './decode';
import { encodeFeatures, FORM_FEATURE_COUNT, TOKEN_FEATURE_COUNT } from './features';
import type { Lexicon } from './lexicon';
import tagsByModel from './tags.json';

export type TaggerName = keyof typeof tagsByModel;

export type Tagger = (layout: PageLayout, signal?: AbortSignal) => Promise<Candidate[]>;

/** A text, and the values that a working model finds in it. */
export type KnownAnswer = { text: string; values: string[] };

/** A longer text is tagged in windows, each with some context on both sides. */
const WINDOW_TOKEN_COUNT = 2048;
const CONTEXT_TOKEN_COUNT = 64;

async function scoreTokens(
  session: ModelSession,
  lexicon: Lexicon,
  layout: PageLayout,
  signal?: AbortSignal,
): Promise<TokenScores> {
  const tokenCount = layout.tokens.length;
  const scores = {
    privacy: new Float32Array(tokenCount),
    tag: new Int32Array(tokenCount),
    start: new Float32Array(tokenCount),
  };
  for (let start = 0; start < tokenCount; start += WINDOW_TOKEN_COUNT) {
    if (start > 0) await yieldToEventLoop(signal);
    const end = Math.min(tokenCount, start + WINDOW_TOKEN_COUNT);
    const contextStart = Math.max(0, start - CONTEXT_TOKEN_COUNT);
    const contextEnd = Math.min(tokenCount, end + CONTEXT_TOKEN_COUNT);
    const { forms, tokens } = encodeFeatures(layout, lexicon, contextStart, contextEnd);
    const formDims = [forms.length / FORM_FEATURE_COUNT, FORM_FEATURE_COUNT];
    const tokenDims = [1, contextEnd - contextStart, TOKEN_FEATURE_COUNT];
    const outputs = await session.run({
      forms: { type: 'int32', data: forms, dims: formDims },
      tokens: { type: 'int32', data: tokens, dims: tokenDims },
    });
    for (const name of ['privacy', 'tag', 'start'] as const) {
      scores[name].set(outputs[name].data.slice(start - contextStart, end - contextStart), start);
    }
  }
  return scores;
}

/** Releases `session` and rejects unless the model finds exactly the values of `knownAnswer`. */
export async function createTagger(
  name: TaggerName,
  session: ModelSession,
  lexicon: Lexicon,
  knownAnswer: KnownAnswer,
): Promise<Tagger> {
  const tags = Object.values(tagsByModel[name]) as Tag[];
  const findCandidates: Tagger = async (layout, signal) =>
    decodeCandidates(layout, await scoreTokens(session, lexicon, layout, signal), tags, lexicon);

  try {
    const found = await findCandidates(analyzeLayout(layoutPlainText(knownAnswer.text)));
    const values = found.map((span) => getSpanText(knownAnswer.text, span));
    if (values.join('\n') !== knownAnswer.values.join('\n')) {
      throw new Error(`The ${name} model failed its known-answer test: ${JSON.stringify(values)}`);
    }
  } catch (error) {
    await session.release();
    throw error;
  }
  return findCandidates;
}
