type Bytes = number[];

const SAMPLE_RATE = 8000;
const SAMPLES_PER_FRAME = 1024;
/** One AAC-LC frame: a single channel element with no spectral data. */
const SILENT_FRAME = [0x01, 0x40, 0x20, 0x07];
/** AudioSpecificConfig for AAC-LC, 8 kHz, mono. */
const DECODER_CONFIG = [0x15, 0x88];
const BOX_HEADER_BYTES = 8;

const createZeros = (count: number): Bytes => new Array<number>(count).fill(0);
const encodeAscii = (text: string): Bytes => Array.from(text, (letter) => letter.charCodeAt(0));
const encodeUint16 = (...values: number[]): Bytes =>
  values.flatMap((value) => [value >>> 8, value & 0xff]);
const encodeUint32 = (...values: number[]): Bytes =>
  values.flatMap((value) => encodeUint16(value >>> 16, value & 0xffff));

const IDENTITY_MATRIX = encodeUint32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);

function createBox(type: string, ...parts: Bytes[]): Bytes {
  const body = parts.flat();
  return [...encodeUint32(BOX_HEADER_BYTES + body.length), ...encodeAscii(type), ...body];
}

function createDescriptor(tag: number, ...parts: Bytes[]): Bytes {
  const body = parts.flat();
  return [tag, body.length, ...body];
}

function createSampleTable(frameCount: number, dataOffset: number): Bytes {
  const decoder = createDescriptor(
    4,
    [0x40, 0x15],
    createZeros(11),
    createDescriptor(5, DECODER_CONFIG),
  );
  const stream = createDescriptor(3, createZeros(3), decoder, createDescriptor(6, [2]));
  const format = encodeUint16(0, 0, 0, 1, 0, 0, 0, 0, 1, 16, 0, 0, SAMPLE_RATE, 0);
  const sampleEntry = createBox('mp4a', format, createBox('esds', createZeros(4), stream));
  return createBox(
    'stbl',
    createBox('stsd', encodeUint32(0, 1), sampleEntry),
    createBox('stts', encodeUint32(0, 1, frameCount, SAMPLES_PER_FRAME)),
    createBox('stsc', encodeUint32(0, 1, 1, frameCount, 1)),
    createBox('stsz', encodeUint32(0, SILENT_FRAME.length, frameCount)),
    createBox('stco', encodeUint32(0, 1, dataOffset)),
  );
}

function createMovie(frameCount: number, dataOffset: number): Bytes {
  const sampleCount = frameCount * SAMPLES_PER_FRAME;
  const timing = encodeUint32(0, 0, 0, SAMPLE_RATE, sampleCount);
  const dataReference = createBox('dref', encodeUint32(0, 1), createBox('url ', encodeUint32(1)));
  const media = createBox(
    'mdia',
    createBox('mdhd', timing, createZeros(4)),
    createBox('hdlr', createZeros(8), encodeAscii('soun'), createZeros(13)),
    createBox(
      'minf',
      createBox('smhd', createZeros(8)),
      createBox('dinf', dataReference),
      createSampleTable(frameCount, dataOffset),
    ),
  );
  const trackFields = encodeUint32(3, 0, 0, 1, 0, sampleCount, 0, 0, 0, 0x1000000);
  const rateAndVolume = encodeUint32(0x10000, 0x1000000, 0, 0);
  return createBox(
    'moov',
    createBox('mvhd', timing, rateAndVolume, IDENTITY_MATRIX, createZeros(24), encodeUint32(2)),
    createBox('trak', createBox('tkhd', trackFields, IDENTITY_MATRIX, createZeros(8)), media),
  );
}

/** A playable MP4 file (ISO/IEC 14496-12) with one silent AAC track. */
export function createSilentM4a(durationSec: number): Uint8Array<ArrayBuffer> {
  const frameCount = Math.max(1, Math.round((durationSec * SAMPLE_RATE) / SAMPLES_PER_FRAME));
  const fileType = createBox(
    'ftyp',
    encodeAscii('M4A '),
    createZeros(4),
    encodeAscii('M4A isommp42'),
  );
  const data = createBox('mdat', ...new Array<Bytes>(frameCount).fill(SILENT_FRAME));
  const movie = createMovie(frameCount, fileType.length + BOX_HEADER_BYTES);
  return Uint8Array.from([...fileType, ...data, ...movie]);
}

/** The duration of a file from `createSilentM4a`, by the size of its `mdat` box. */
export function getM4aDurationSec(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const dataBytes = view.getUint32(view.getUint32(0)) - BOX_HEADER_BYTES;
  return ((dataBytes / SILENT_FRAME.length) * SAMPLES_PER_FRAME) / SAMPLE_RATE;
}
