import { v4 } from 'uuid';

/** Hermes has no `crypto`, so the caller supplies the randomness. */
export function generateUuid(generateRandomNumber: () => number): string {
  return v4({ random: Uint8Array.from({ length: 16 }, () => generateRandomNumber() * 256) });
}
