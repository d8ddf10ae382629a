/** Reads big-endian bit fields, and throws at the end of the data. */
export class BitReader {
  private bitOffset: number;

  /** `firstOctet` counts from 1, as the WMO's tables do. */
  constructor(
    private readonly bytes: Uint8Array,
    firstOctet = 1,
  ) {
    this.bitOffset = (firstOctet - 1) * 8;
  }

  readUnsigned(bitCount: number): number {
    const endOffset = this.bitOffset + bitCount;
    if (endOffset > this.bytes.length * 8) {
      throw new Error(`GRIB2 data is truncated: bit ${endOffset} of ${this.bytes.length} bytes.`);
    }
    let value = 0;
    for (; this.bitOffset < endOffset; this.bitOffset++) {
      value = value * 2 + ((this.bytes[this.bitOffset >> 3]! >> (7 - (this.bitOffset & 7))) & 1);
    }
    return value;
  }

  /** GRIB2 stores a sign bit and a magnitude, not two's complement. */
  readSigned(bitCount: number): number {
    const sign = this.readUnsigned(1) === 1 ? -1 : 1;
    return sign * this.readUnsigned(bitCount - 1);
  }

  /** Reads `count` values, then skips the padding to the next whole octet. */
  readList(count: number, bitCount: number): number[] {
    const values = Array.from({ length: count }, () => this.readUnsigned(bitCount));
    this.bitOffset = Math.ceil(this.bitOffset / 8) * 8;
    return values;
  }
}

/** Octets count from 1 and the range is inclusive, as in the WMO's tables. */
export function readOctets(
  section: Uint8Array,
  firstOctet: number,
  lastOctet = firstOctet,
): number {
  return new BitReader(section, firstOctet).readUnsigned((lastOctet - firstOctet + 1) * 8);
}

export function readSignedOctets(
  section: Uint8Array,
  firstOctet: number,
  lastOctet: number,
): number {
  return new BitReader(section, firstOctet).readSigned((lastOctet - firstOctet + 1) * 8);
}
