import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { createStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PullToRefresh } from '../../../ui/PullToRefresh';
import { strings } from '../../../ui/strings';
import { space } from '../../../ui/tokens';
import { useSize } from '../../../ui/useSize';
import { useSnapshot, type ListSource } from './listSource';
import { QuickScroller, SCROLLER_GUTTER } from './QuickScroller';
import { VisibleRows, type Grid, type RenderItem } from './VisibleRows';

export interface RowsHandle {
  jumpTo(index: number): void;
}

export interface PagedRowsProps<Item> {
  source: ListSource<Item>;
  /** How the items are laid out, given the width that there is for them. */
  grid: (width: number) => Grid;
  renderItem: RenderItem<Item>;
  /** Scrolls away with the list. */
  header?: (count: number) => ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  quickScroller?: boolean;
  onRefresh?: () => void;
  /** Called as the header leaves or enters the window. */
  onHeaderHidden?: (hidden: boolean) => void;
  ref?: Ref<RowsHandle>;
}

/** A shorter list is as quickly scrolled by hand. */
const FEWEST_FOR_SCROLLER = 12;

/**
 * A list of any length for the cost of one screenful. List libraries want an array of every item
 * and lay each one out on mounting; here lines have one height, so positions are arithmetic.
 */
export function PagedRows<Item>({ ref, ...props }: PagedRowsProps<Item>) {
  const { source, header, onRefresh, onHeaderHidden } = props;
  const { data: snapshot, isError, refetch } = useSnapshot(source);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const window = useWindowDimensions();
  const [frame, onFrameLayout] = useSize();
  const [headerSize, onHeaderLayout] = useSize();
  const [position] = useState(() => createStore(() => 0));

  const count = snapshot?.count ?? 0;
  const hasScroller = props.quickScroller === true && count >= FEWEST_FOR_SCROLLER;
  const gutter = hasScroller ? SCROLLER_GUTTER : 0;
  // The window's width stands in until the list has been laid out.
  const grid = props.grid((frame.width || window.width) - gutter);
  const { columns, lineHeight } = grid;

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const y = contentOffset.y - headerSize.height;
    position.setState(y);
    onHeaderHidden?.(y > -lineHeight);
  };
  const jumpTo = (index: number) => {
    const y = index === 0 ? 0 : headerSize.height + Math.floor(index / columns) * lineHeight;
    scrollView.current?.scrollTo({ y, animated: false });
  };
  useImperativeHandle(ref, () => ({ jumpTo }));

  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <ScrollView
        ref={scrollView}
        onScroll={onScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={!hasScroller}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { paddingRight: gutter }]}
      >
        {isError ? (
          <EmptyState icon={CircleAlert} title={strings.browse.unreadable}>
            <Button label={strings.common.tryAgain} onPress={refetch} />
          </EmptyState>
        ) : !snapshot ? null : count === 0 ? (
          props.empty
        ) : (
          <>
            <View onLayout={onHeaderLayout}>{header?.(count)}</View>
            <VisibleRows
              snapshot={snapshot}
              grid={grid}
              position={position}
              renderItem={props.renderItem}
            />
            {props.footer}
          </>
        )}
      </ScrollView>
      {hasScroller && (
        <QuickScroller
          source={source}
          count={count}
          position={position}
          indexAt={(y) => (Math.max(0, Math.round(y / lineHeight)) + 1) * columns - 1}
          onJump={jumpTo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.listEnd },
});
