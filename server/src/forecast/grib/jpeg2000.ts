import { createRequire } from 'node:module';

/** The part of the codec's API that is used here; the package ships no typings. */
interface Codec {
  J2KDecoder: new () => {
    getEncodedBuffer(length: number): Uint8Array;
    decode(): void;
    getFrameInfo(): { bitsPerSample: number };
    getDecodedBuffer(): Uint8ClampedArray;
    delete(): void;
  };
}

const createCodec = createRequire(import.meta.url)(
  '@cornerstonejs/codec-openjpeg/decodewasmjs',
) as (options: { print: (line: string) => void }) => Promise<Codec>;

const END_OF_CODESTREAM = 0xffd9;

let codecPromise: Promise<Codec> | undefined;

/** Data template 7.40. The codec silently truncates an image wider than 65,535: check the count. */
export async function unpackJpeg2000(codestream: Buffer): Promise<number[]> {
  // JPEG 2000 is progressive, so a codestream that is cut short would decode to wrong values.
  if (codestream.readUInt16BE(codestream.length - 2) !== END_OF_CODESTREAM) {
    throw new Error('The JPEG 2000 codestream is truncated.');
  }
  codecPromise ??= createCodec({ print: () => {} });
  const decoder = new (await codecPromise).J2KDecoder();
  try {
    decoder.getEncodedBuffer(codestream.length).set(codestream);
    decoder.decode();
    const bytes = Uint8Array.from(decoder.getDecodedBuffer());
    const { bitsPerSample } = decoder.getFrameInfo();
    if (bitsPerSample > 16) {
      throw new Error(`JPEG 2000 samples of ${bitsPerSample} bits are not supported.`);
    }
    return Array.from(bitsPerSample <= 8 ? bytes : new Uint16Array(bytes.buffer));
  } finally {
    decoder.delete();
  }
}
