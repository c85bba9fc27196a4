import { type ReactElement, type ReactNode, type Ref, useDeferredValue, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { Box } from '../plain/plain';
import { type Rows, rowsInView, type Span, topOf, type Viewport } from './rows';
import type { ListView } from './use-list-view';

interface Props extends Omit<ScrollViewProps, 'children' | 'onScroll' | 'onLayout'> {
  ref?: Ref<ScrollView>;
  rows: Rows;
  view: ListView;
  /** Drawn beyond each end of the view, once the rows in it are on screen. */
  spareRows: number;
  /** Told of every point scrolled, where `view` moves a row at a time. */
  onMove?: (viewport: Viewport) => void;
  whenEmpty?: ReactNode;
  children: (drawn: Span) => ReactNode;
}

/**
 * Draws only the rows near the view. FlatList redraws every cell as any comes or goes, and says
 * which are in view a frame late. FlashList loses its place on the web under a pushed screen.
 */
export function LongList(props: Props): ReactElement {
  return <Scroller key={props.view.scrollerKey} {...props} />;
}

function Scroller({
  rows,
  view,
  spareRows,
  onMove,
  whenEmpty,
  children,
  ...props
}: Props): ReactElement {
  const lastScrollY = useRef(0);
  function move(viewport: Viewport): void {
    // On the web a covered list measures as empty and at its top, then comes back as it was.
    if (viewport.viewHeight === 0) return;
    lastScrollY.current = viewport.scrollY;
    view.moveTo(viewport, rows.height);
    onMove?.(viewport);
  }

  return (
    <ScrollView
      scrollEventThrottle={1}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        move({ scrollY: contentOffset.y, viewHeight: layoutMeasurement.height })
      }
      onLayout={({ nativeEvent }) =>
        move({ scrollY: lastScrollY.current, viewHeight: nativeEvent.layout.height })
      }
      {...props}
    >
      <NearRows rows={rows} view={view} spareRows={spareRows}>
        {children}
      </NearRows>
      {rows.count === 0 && whenEmpty}
    </ScrollView>
  );
}

/** Apart, so that drawing the spare rows does not redraw the scroller. */
function NearRows(props: Pick<Props, 'rows' | 'view' | 'spareRows' | 'children'>): ReactElement {
  const { rows, view, children } = props;
  const isAnswered = useDeferredValue<string | null>(view.question, null) === view.question;
  const spareRows = isAnswered ? props.spareRows : 0;
  const [start, end] = rowsInView(rows, view);
  // The farthest new row is drawn between frames. No other waits, so a flick cannot outrun them.
  const urgentRows = Math.max(0, spareRows - 1);
  const above = useDeferredValue(start) > start ? urgentRows : spareRows;
  const below = useDeferredValue(end) < end ? urgentRows : spareRows;
  const drawn: Span = [Math.max(0, start - above), end + below];
  return (
    <Box style={{ height: topOf(rows, rows.count), paddingTop: topOf(rows, drawn[0]) }}>
      {children(drawn)}
    </Box>
  );
}
