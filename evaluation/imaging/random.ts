import { createHash } from 'node:crypto';

export type Random = {
  getBytes(count: number): Uint8Array;
  getNumber(minimum?: number, maximum?: number): number;
  chooseItem<T>(items: readonly T[]): T;
};

export function createRandom(seed: string): Random {
  let callCount = 0;
  const getBytes = (count: number): Buffer =>
    createHash('shake256', { outputLength: count }).update(`${seed}:${callCount++}`).digest();
  const getNumber = (minimum = 0, maximum = 1): number =>
    minimum + ((maximum - minimum) * getBytes(4).readUInt32BE()) / 2 ** 32;
  return {
    getBytes,
    getNumber,
    chooseItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}
