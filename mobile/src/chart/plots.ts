import { colors } from '../theme';
import { type Bars, getCandle } from './bars';
import {
  buildColumnPath,
  buildPolylinePath,
  getBarWidths,
  listLinePoints,
  type Surface,
} from './paths';

/** One SVG path, which batches all the bars of one colour. */
export type Shape = { path: string; color: string; paint: 'fill' | 'stroke'; opacity?: number };

/** Returns NaN where the value is undefined. */
export type ValueReader = (bars: Bars, index: number) => number;

/** A series in a pane. `getLow` and `getHigh` give the values that the pane's scale must include. */
export type Plot = {
  getLow: ValueReader;
  getHigh: ValueReader;
  buildShapes: (bars: Bars, surface: Surface) => Shape[];
};

const VOLUME_OPACITY = 0.28;
const HISTOGRAM_OPACITY = 0.6;
const BAND_OPACITY = 0.08;

export const candlePlot: Plot = {
  getLow: (bars, index) => getCandle(bars, index).l,
  getHigh: (bars, index) => getCandle(bars, index).h,
  buildShapes(bars, surface) {
    const { wickWidth, bodyWidth } = getBarWidths(surface);
    return batchByDirection(surface, undefined, index => {
      const { o, h, l, c } = getCandle(bars, index);
      const wickPath = buildColumnPath(surface, index, wickWidth, l, h);
      return { isUp: c >= o, path: wickPath + buildColumnPath(surface, index, bodyWidth, o, c) };
    });
  },
};

export const volumePlot: Plot = {
  getLow: () => 0,
  getHigh: (bars, index) => getCandle(bars, index).v,
  buildShapes(bars, surface) {
    const { bodyWidth } = getBarWidths(surface);
    return batchByDirection(surface, VOLUME_OPACITY, index => {
      const { o, c, v } = getCandle(bars, index);
      return { isUp: c >= o, path: buildColumnPath(surface, index, bodyWidth, 0, v) };
    });
  },
};

export function createHistogramPlot(getValue: ValueReader): Plot {
  return {
    getLow: (bars, index) => Math.min(0, getValue(bars, index) || 0),
    getHigh: (bars, index) => Math.max(0, getValue(bars, index) || 0),
    buildShapes(bars, surface) {
      const { bodyWidth } = getBarWidths(surface);
      return batchByDirection(surface, HISTOGRAM_OPACITY, index => {
        const value = getValue(bars, index);
        const path = Number.isNaN(value)
          ? ''
          : buildColumnPath(surface, index, bodyWidth, 0, value);
        return { isUp: value >= 0, path };
      });
    },
  };
}

export function createLinePlot(getValue: ValueReader, color: string): Plot {
  return {
    getLow: getValue,
    getHigh: getValue,
    buildShapes(bars, surface) {
      const path = buildPolylinePath(listLinePoints(surface, index => getValue(bars, index)));
      return [{ path, color, paint: 'stroke' }];
    },
  };
}

/** Tints the area between two series. */
export function createBandPlot(getLow: ValueReader, getHigh: ValueReader, color: string): Plot {
  return {
    getLow,
    getHigh,
    buildShapes(bars, surface) {
      const upperPoints = listLinePoints(surface, index => getHigh(bars, index));
      const lowerPoints = listLinePoints(surface, index => getLow(bars, index));
      const path = buildPolylinePath(upperPoints.concat(lowerPoints.reverse()));
      return [{ path, color, paint: 'fill', opacity: BAND_OPACITY }];
    },
  };
}

function batchByDirection(
  { firstIndex, lastIndex }: Surface,
  opacity: number | undefined,
  buildBar: (index: number) => { isUp: boolean; path: string },
): Shape[] {
  const upShape: Shape = { path: '', color: colors.up, paint: 'fill', opacity };
  const downShape: Shape = { ...upShape, color: colors.down };
  for (let index = firstIndex; index <= lastIndex; index++) {
    const { isUp, path } = buildBar(index);
    (isUp ? upShape : downShape).path += path;
  }
  return [upShape, downShape];
}
