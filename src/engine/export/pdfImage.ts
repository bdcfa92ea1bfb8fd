import {
  copyStringIntoBuffer,
  type PDFDict,
  type PDFDocument,
  type PDFImage,
  PDFStream,
} from '@cantoo/pdf-lib';

/** The library copies a stream byte by byte, which without a JIT outweighs the rest of its work. */
class BulkCopiedStream extends PDFStream {
  constructor(
    dict: PDFDict,
    private readonly contents: Uint8Array,
  ) {
    super(dict);
  }

  getContentsSize(): number {
    return this.contents.length;
  }

  copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}

/** Gives the same file as `pdf.embedJpg`. */
export async function embedJpeg(pdf: PDFDocument, jpeg: Uint8Array): Promise<PDFImage> {
  const image = await pdf.embedJpg(jpeg);
  await image.embed();
  const { dict } = pdf.context.lookup(image.ref, PDFStream);
  pdf.context.assign(image.ref, new BulkCopiedStream(dict, jpeg));
  return image;
}
