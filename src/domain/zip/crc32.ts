// jszip's own check inflates every entry in one blocking pass, with no size limit.

const REVERSED_POLYNOMIAL = 0xedb88320;

const REMAINDERS = Int32Array.from({ length: 256 }, (_value, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** Returns the CRC-32 of the data that gave `previousCrc` followed by `bytes`. Start from 0. */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  let crc = ~previousCrc;
  for (const byte of bytes) {
    crc = (REMAINDERS[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
