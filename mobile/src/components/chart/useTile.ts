import { useState } from 'react';
import type { Bars } from '../../chart/bars';
import { buildTile, isLiveBarClipped, type Tile, type TileInputs } from '../../chart/tile';

/** Returns the same tile across ticks, until `inputs` change or the live bar outgrows its scale. */
export function useTile(bars: Bars, inputs: TileInputs): Tile {
  const [tile, setTile] = useState(() => buildTile(bars, inputs));
  if (tile.inputs === inputs && (tile.bars === bars || !isLiveBarClipped(tile, bars))) {
    return tile;
  }
  const nextTile = buildTile(bars, inputs);
  setTile(nextTile);
  return nextTile;
}
