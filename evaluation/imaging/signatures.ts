// Draws signatures in fonts and with pen movements that the segmenter was not trained on.
import type { PaintStyle, SkCanvas, SkImage } from '@shopify/react-native-skia';
import { drawImage } from '../../src/engine/imaging/pageImage';
import { createPaint, type DrawingContext, loadFont } from './drawing';

/** In pixels at 200 dpi. */
const SIGNATURE_SIZE = { width: 480, height: 200 };
export const SIGNATURE_BASELINE = 125;

export const NAMES = ['Olivia Marsh', 'J. R. Whitfield', 'Amir Haddad', 'Grace Yun', 'Tomas Berg'];
const INK_COLORS = ['#101018', '#16308c', '#2d55b8', '#444444'];
const SCRIPT_FONTS = [
  '@expo-google-fonts/allison/Allison_400Regular.ttf',
  '@expo-google-fonts/la-belle-aurore/400Regular/LaBelleAurore_400Regular.ttf',
  '@expo-google-fonts/meow-script/400Regular/MeowScript_400Regular.ttf',
];
const STROKE_STYLE: PaintStyle.Stroke = 1;

/** Returns an SVG path of one or two words, each a large initial and a run of loops and humps. */
function traceScrawl({ random }: DrawingContext): string {
  const letterHeight = random.getNumber(22, 45);
  const slant = random.getNumber(-0.1, 0.6);
  const traceLetter = (height: number, advance: number): string => {
    const loop = random.getNumber(-0.2, 2) * advance;
    const [firstX, secondX] = [advance + loop, -loop].map((x) => x + height * slant);
    return `c${firstX} ${-height} ${secondX} ${-height} ${advance} ${random.getNumber(-4, 4)}`;
  };
  const traceWord = (): string =>
    traceLetter(letterHeight * random.getNumber(2, 3), random.getNumber(20, 45)) +
    Array.from({ length: random.getNumber(3, 8) }, () =>
      traceLetter(
        letterHeight * random.chooseItem([0.5, 1, 1, 2.2, -1.5]),
        random.getNumber(9, 22),
      ),
    ).join('');
  const tail = random.chooseItem(['', 'q25 5 55 -18', 'c40 30 -120 10 -170 28']);
  return `M0 0${traceWord()}${random.chooseItem(['', `m22 0${traceWord()}`])}${tail}`;
}

/** Returns the ink on a transparent background. */
export function generateSignature(context: DrawingContext): { image: SkImage; kind: string } {
  const { skia, random, track } = context;
  const kind = random.chooseItem(['script font', 'scrawl']);
  const paint = createPaint(context, random.chooseItem(INK_COLORS));
  function drawInk(canvas: SkCanvas): void {
    if (kind === 'script font') {
      const font = loadFont(context, random.chooseItem(SCRIPT_FONTS), random.getNumber(44, 78));
      return canvas.drawText(random.chooseItem(NAMES), 0, 0, paint, font);
    }
    const path = skia.Path.MakeFromSVGString(traceScrawl(context));
    if (!path) throw new Error('traceScrawl returned an invalid SVG path');
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(random.getNumber(1.5, 4));
    canvas.drawPath(track(path), paint);
  }
  const image = drawImage(skia, SIGNATURE_SIZE, (canvas) => {
    canvas.translate(30, SIGNATURE_BASELINE + random.getNumber(-14, 4));
    canvas.rotate(random.getNumber(-7, 2), 0, 0);
    drawInk(canvas);
  });
  return { image: track(image), kind };
}
