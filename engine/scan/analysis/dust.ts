import { dilatePlane } from '../morphology';
import { createPlane } from '../plane';
import { visitComponent, type Component } from './components';
import type { Foreground } from './foreground';
import { locateCell, type SampledPage } from './samplePage';

/** A component with no side this long is a dot: dust, unless it is next to a stroke of its tone. */
const MIN_STROKE_MM = 0.9;
const DOT_REACH_MM = 1.4;
const MIN_DOT_MM2 = 0.02;
/** Sensor noise reaches the threshold of faint ink in clusters smaller than this. */
const MIN_FAINT_DOT_MM2 = 0.06;
/** A dot of strong ink this large stays without a stroke, as in a dotted line. */
const MIN_LONE_DOT_MM2 = 0.1;
/** Grain forms specks as large as dots, so the limits on it are higher. */
const MIN_STROKE_ON_GRAIN_MM2 = 0.5;
const MIN_DOT_ON_GRAIN_MM2 = 0.13;

const FAINT = 1;
const STRONG = 2;

/** Erases the dust from the coverage, and returns the other components. */
export function removeDust(
  page: SampledPage,
  { coverage, nearStrongInk, grain }: Foreground,
  components: Component[],
): Component[] {
  const pxPerMm = page.cellPx * page.cellsPerMm;
  const marks = components.map((component) => {
    const cell = locateCell(page, component.runs[0]);
    const areaMm2 = component.area / pxPerMm ** 2;
    const isOnGrain = grain.data[cell] === 1;
    const isLong = Math.max(component.width, component.height) >= MIN_STROKE_MM * pxPerMm;
    const isStroke = isLong && (!isOnGrain || areaMm2 >= MIN_STROKE_ON_GRAIN_MM2);
    const tone = nearStrongInk.data[cell] ? STRONG : FAINT;
    return { component, cell, areaMm2, isOnGrain, isStroke, tone };
  });

  const strokeTones = createPlane(nearStrongInk);
  for (const { component, tone } of marks.filter(({ isStroke }) => isStroke)) {
    for (const index of component.runs) strokeTones.data[locateCell(page, index)] = tone;
  }
  const nearbyTones = dilatePlane(strokeTones, Math.round(DOT_REACH_MM * page.cellsPerMm));

  const kept: Component[] = [];
  for (const { component, cell, areaMm2, isOnGrain, isStroke, tone } of marks) {
    const minDotMm2 = tone === STRONG ? MIN_DOT_MM2 : MIN_FAINT_DOT_MM2;
    const minAccentMm2 = isOnGrain ? MIN_DOT_ON_GRAIN_MM2 : minDotMm2;
    const isAccent = nearbyTones.data[cell] === tone && areaMm2 >= minAccentMm2;
    const isLoneDot = tone === STRONG && !isOnGrain && areaMm2 >= MIN_LONE_DOT_MM2;
    if (isStroke || isAccent || isLoneDot) kept.push(component);
    else visitComponent(component, (index) => (coverage.data[index] = 0));
  }
  return kept;
}
