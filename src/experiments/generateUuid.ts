import { v7 } from 'uuid';

let sequenceNumber = 0;

/** The timestamp and sequence number of version 7 keep ids distinct even if random numbers repeat. */
export function generateUuid(generateRandomNumber: () => number): string {
  // Hermes has no `crypto`, so the caller supplies the randomness.
  const random = Uint8Array.from({ length: 16 }, () => generateRandomNumber() * 256);
  return v7({ random, seq: sequenceNumber++ });
}
