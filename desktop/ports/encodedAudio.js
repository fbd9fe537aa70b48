const SIGNATURES = [
  { format: 'MP3', offset: 0, text: 'ID3' },
  { format: 'FLAC', offset: 0, text: 'fLaC' },
  { format: 'Ogg', offset: 0, text: 'OggS' },
  { format: 'WAV', offset: 8, text: 'WAVE' },
  { format: 'AIFF', offset: 8, text: 'AIFF' },
  { format: 'MP4', offset: 4, text: 'ftyp' },
];

// The tables of an MPEG-1 Layer III frame header.
const MP3_BIT_RATES_KBPS = [NaN, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, NaN];
const MP3_SAMPLE_RATES = [44_100, 48_000, 32_000, NaN];

/** Returns the length of the MP3 frame at `offset`, or NaN where no frame starts there. */
function getMp3FrameLength(bytes, offset) {
  if (bytes[offset] !== 0xff || (bytes[offset + 1] & 0xfe) !== 0xfa) return NaN;
  const fields = bytes[offset + 2];
  const paddingBytes = (fields >> 1) & 1;
  return Math.floor((144_000 * MP3_BIT_RATES_KBPS[fields >> 4]) / MP3_SAMPLE_RATES[(fields >> 2) & 3]) + paddingBytes;
}

/** Names the file format that the Buffer `bytes` starts with, or returns null for what may be raw PCM. */
export function detectEncodedFormat(bytes) {
  const signature = SIGNATURES.find(
    ({ offset, text }) => bytes.toString('latin1', offset, offset + text.length) === text,
  );
  if (signature) return signature.format;
  // One frame header is also a valid pair of samples, so an untagged MP3 takes two in a row.
  const secondFrameLength = getMp3FrameLength(bytes, getMp3FrameLength(bytes, 0));
  return Number.isNaN(secondFrameLength) ? null : 'MP3';
}
