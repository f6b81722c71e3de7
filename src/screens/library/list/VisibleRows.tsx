import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CoversWaitContext, useCoversAhead } from '../../../ui/coverUrls';
import { useCells } from './cells';
import type { Snapshot } from './listSource';
import { useScrolled, type ScrollPosition } from './scrollPosition';
import { useFling } from './useFling';
import { usePages } from './usePages';

export interface Grid {
  columns: number;
  lineHeight: number;
  /** The space on either side of the lines. */
  margin?: number;
  /** The side of a card's cover. */
  itemSize?: number;
}

export type RenderItem<Item> = (
  item: Item,
  place: { index: number; itemSize?: number },
) => ReactNode;

/** Drawn beyond each end of the window, so that ordinary scrolling never shows a gap. */
const OVERSCAN = 256;
/** New lines come this many pixels at a time, as each redrawing has a cost of its own. */
const STRIDE = 200;
const LINES_AHEAD = 6;

interface Props<Item> {
  snapshot: Snapshot<Item>;
  grid: Grid;
  position: ScrollPosition;
  renderItem: RenderItem<Item>;
}

/** As tall as the whole list, but holds only the items near the window. */
export function VisibleRows<Item>({ snapshot, grid, position, renderItem }: Props<Item>) {
  const { columns, lineHeight, margin, itemSize } = grid;
  const { height } = useWindowDimensions();
  const lines = Math.ceil(snapshot.count / columns);
  const stride = Math.max(1, Math.floor(STRIDE / lineHeight));
  const topLine = useScrolled(
    position,
    (y) => Math.max(0, Math.round(y / lineHeight / stride)) * stride,
  );
  const isFlinging = useFling(position);
  // In a grid the covers are what the listener looks for.
  const coversWait = isFlinging && columns === 1;
  const from = Math.max(0, Math.min(topLine, lines) - Math.ceil(OVERSCAN / lineHeight)) * columns;
  const to = Math.min(
    snapshot.count,
    (topLine + Math.ceil(height / lineHeight) + stride) * columns,
  );
  const read = usePages(snapshot, from, Math.min(snapshot.count, to + LINES_AHEAD * columns));
  useCoversAhead(coversWait ? [] : read.slice(Math.max(0, to - from)));
  const [focusedKey, setFocusedKey] = useState<number>();
  const cells = useCells({ from, to, isFlinging }, focusedKey);
  return (
    <View style={{ height: lines * lineHeight, marginHorizontal: margin }}>
      <CoversWaitContext value={coversWait}>
        {cells.map(({ key, index }) => {
          const item = read[index - from];
          return (
            item !== undefined && (
              <Cell
                key={key}
                cellKey={key}
                item={item}
                index={index}
                columns={columns}
                lineHeight={lineHeight}
                itemSize={itemSize}
                renderItem={renderItem}
                onFocus={setFocusedKey}
              />
            )
          );
        })}
      </CoversWaitContext>
    </View>
  );
}

interface CellProps<Item> extends Grid {
  cellKey: number;
  item: Item;
  index: number;
  renderItem: RenderItem<Item>;
  onFocus: (cellKey: number) => void;
}

function Cell<Item>(props: CellProps<Item>) {
  const { cellKey, item, index, columns, lineHeight, itemSize, renderItem, onFocus } = props;
  const width = 100 / columns;
  return (
    <View
      onFocus={() => onFocus(cellKey)}
      style={[
        styles.cell,
        {
          top: Math.floor(index / columns) * lineHeight,
          left: `${(index % columns) * width}%`,
          width: `${width}%`,
          height: lineHeight,
        },
      ]}
    >
      {renderItem(item, { index, itemSize })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser then lays out a new cell without looking at the others.
  cell: { position: 'absolute', ...Platform.select({ web: { contain: 'strict' } }) },
});
