import type { Size } from '@/domain/geometry';

/** A value at the lowest and at the highest detail. */
export type Range = [lowest: number, highest: number];

/** Geometric interpolation, for `fraction` from 0 to 1. */
export function interpolate([lowest, highest]: Range, fraction: number): number {
  return lowest * (highest / lowest) ** fraction;
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
