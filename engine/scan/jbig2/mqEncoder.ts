// The adaptive binary arithmetic coder of ITU-T T.88, annex E. Table E.1, by state:
const LPS_PROBABILITIES = Uint16Array.from([
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801, 0x3801, 0x3001, 0x2401,
  0x1c01, 0x1601, 0x5601, 0x5401, 0x5101, 0x4801, 0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201,
  0x1c01, 0x1801, 0x1601, 0x1401, 0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1,
  0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025, 0x0015, 0x0009, 0x0005, 0x0001,
]);
const STATES_AFTER_MPS = Uint8Array.from([
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
  27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 45,
]);
const STATES_AFTER_LPS = Uint8Array.from([
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22,
  23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43,
]);
/** In the states with this probability, an LPS swaps the meaning of MPS and LPS. */
const EVEN_PROBABILITY = 0x5601;
const MIN_INTERVAL = 0x8000;
const CARRY_BIT = 0x8000000;
const END_MARKER = [0xff, 0xac];

/** MPS and LPS are the more and the less probable symbol of a context. */
export class MqEncoder {
  private readonly states: Uint8Array;
  private readonly probableBits: Uint8Array;
  private interval = MIN_INTERVAL;
  private code = 0;
  private shiftsUntilByte = 12;
  /** The first element is the standard's byte before the buffer, and is not part of the output. */
  private readonly bytes = [0];

  constructor(contextCount: number) {
    this.states = new Uint8Array(contextCount);
    this.probableBits = new Uint8Array(contextCount);
  }

  /** Encodes `bit` in `context`, `count` times. */
  encodeRun(context: number, bit: number, count: number): void {
    for (let remaining = count; remaining > 0; remaining--) {
      if (remaining > 1 && bit === this.probableBits[context]) {
        // Until the interval needs renormalizing, every MPS has the same effect.
        const probability = LPS_PROBABILITIES[this.states[context]];
        const skipped = Math.min(remaining - 1, ((this.interval - MIN_INTERVAL) / probability) | 0);
        this.interval -= skipped * probability;
        this.code += skipped * probability;
        remaining -= skipped;
      }
      this.encodeBit(context, bit);
    }
  }

  private encodeBit(context: number, bit: number): void {
    const state = this.states[context];
    const probability = LPS_PROBABILITIES[state];
    this.interval -= probability;
    if (bit === this.probableBits[context]) {
      if (this.interval >= MIN_INTERVAL) {
        this.code += probability;
        return;
      }
      if (this.interval < probability) this.interval = probability;
      else this.code += probability;
      this.states[context] = STATES_AFTER_MPS[state];
    } else {
      if (this.interval < probability) this.code += probability;
      else this.interval = probability;
      if (probability === EVEN_PROBABILITY) this.probableBits[context] = bit;
      this.states[context] = STATES_AFTER_LPS[state];
    }
    this.renormalize();
  }

  /** The FLUSH procedure (E.2.9). */
  finish(): Uint8Array {
    const upperBound = this.code + this.interval;
    this.code |= 0xffff;
    if (this.code >= upperBound) this.code -= MIN_INTERVAL;
    for (let byteCount = 0; byteCount < 2; byteCount++) {
      this.code <<= this.shiftsUntilByte;
      this.writeByte();
    }
    if (this.bytes[this.bytes.length - 1] === 0xff) this.bytes.pop();
    this.bytes.push(...END_MARKER);
    return Uint8Array.from(this.bytes).subarray(1);
  }

  private renormalize(): void {
    do {
      this.interval <<= 1;
      this.code <<= 1;
      if (--this.shiftsUntilByte === 0) this.writeByte();
    } while (this.interval < MIN_INTERVAL);
  }

  /** The BYTEOUT procedure (E.2.7). The byte after 0xff holds 7 bits, to absorb a carry. */
  private writeByte(): void {
    const lastIndex = this.bytes.length - 1;
    if (this.bytes[lastIndex] !== 0xff && this.code >= CARRY_BIT) {
      this.bytes[lastIndex]++;
      this.code -= CARRY_BIT;
    }
    this.shiftsUntilByte = this.bytes[lastIndex] === 0xff ? 7 : 8;
    const remainingBitCount = 27 - this.shiftsUntilByte;
    this.bytes.push(this.code >>> remainingBitCount);
    this.code &= (1 << remainingBitCount) - 1;
  }
}
