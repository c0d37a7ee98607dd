/** Voice messages come as Ogg Opus, which the iPhone's player does not take. */
import {filePurposes, megabytes} from '@domain/files/records';

/** Wideband speech fits 8 minutes in a file, and telephone quality 17. */
const sampleRates = [16_000, 8000];
const headerSize = 44;
const mostDataBytes = megabytes(filePurposes.received.mostMegabytes) - headerSize;
/** Decoded a piece at a time, so that a long recording is given up before it fills the memory. */
const pieceSize = 16_384;

/** Mono 16-bit WAV. Null when the file is not Opus, or is too long to fit. */
export async function opusToWav(ogg: Buffer): Promise<Buffer | null> {
  if (!ogg.subarray(0, 64).includes('OpusHead')) {
    return null;
  }
  for (const sampleRate of sampleRates) {
    const samples = await decode(ogg, sampleRate);
    if (samples?.length) {
      return Buffer.concat([wavHeader(samples.length, sampleRate), samples]);
    }
  }
  return null;
}

async function decode(ogg: Buffer, sampleRate: number): Promise<Buffer | null> {
  const {OggOpusDecoder} = await import('ogg-opus-decoder');
  // The library documents `sampleRate`, but its types leave it out.
  const options = {sampleRate, forceStereo: false};
  const decoder = new OggOpusDecoder(options);
  await decoder.ready;
  try {
    const pieces: Buffer[] = [];
    let size = 0;
    for (
      let start = 0;
      start < ogg.length + pieceSize && size <= mostDataBytes;
      start += pieceSize
    ) {
      const {channelData} = await (start < ogg.length
        ? decoder.decode(ogg.subarray(start, start + pieceSize))
        : decoder.flush());
      const piece = Buffer.from(
        Int16Array.from(channelData[0] ?? [], sample => Math.max(-1, Math.min(1, sample)) * 0x7fff)
          .buffer,
      );
      pieces.push(piece);
      size += piece.length;
    }
    return size <= mostDataBytes ? Buffer.concat(pieces) : null;
  } finally {
    decoder.free();
  }
}

function wavHeader(dataSize: number, sampleRate: number): Buffer {
  const [formatSize, pcm, channels, bytesPerSample] = [16, 1, 1, 2];
  const header = Buffer.alloc(headerSize);
  header.write('RIFF', 0);
  header.writeUInt32LE(headerSize - 8 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(formatSize, 16);
  header.writeUInt16LE(pcm, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * bytesPerSample, 28);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(8 * bytesPerSample, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}
