import type { SegmentEnd, WallSide } from './types';

export function getOppositeEnd(end: SegmentEnd): SegmentEnd {
  return end === 'start' ? 'end' : 'start';
}

export function getOppositeSide(side: WallSide): WallSide {
  return side === 'inside' ? 'outside' : 'inside';
}
