import type { Notation } from '../version1/notation';

export interface Shape {
  type: 'integer' | 'double' | 'string' | 'date' | 'text' | 'picture' | 'movie';
  format?: { kind: string; currency?: string; unit?: string; max?: number } | null;
}

export interface Conversion {
  notation: Notation;
  /** What a bare 1 stands for as a percentage or a duration. Without it, that is 1% or an hour. */
  unitSize?: number;
}
