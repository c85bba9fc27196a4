import { type ReactElement, useRef } from 'react';
import { RefreshControl, type ScrollView, StyleSheet } from 'react-native';
import type { Checking } from '@/core/picks/checking-words';
import { headingIndices, isHeading, rankedList } from '@/core/picks/picks';
import { useRefreshForecasts } from '@/hooks/use-forecasts';
import { Button } from '@/shared/ui/button';
import { useHillRowLayout } from '@/shared/ui/hill-row-layout';
import { LongList } from '@/shared/ui/long-list/long-list';
import { type Rows, rowsInView } from '@/shared/ui/long-list/rows';
import { useListView } from '@/shared/ui/long-list/use-list-view';
import { Box } from '@/shared/ui/plain/plain';
import { space } from '@/shared/ui/theme';
import { InViewFooter } from './in-view-footer';
import { ListHeading, useHeadingHeight } from './list-heading';
import { PickRow } from './pick-row';
import type { Picks } from './use-picks';
import { useSteadyOrder } from './use-steady-order';

/** The title, days, filters, footer and tabs take at least this much of the window. */
const SURROUND_HEIGHT = 250;
const SPARE_ROWS = 5;

interface Props {
  picks: Picks;
  checking: Checking;
}

export function PickList({ picks, checking }: Props): ReactElement {
  const { hills, basis, dates, nearTo, question } = picks;
  const view = useListView(SURROUND_HEIGHT, question);
  const latest = nearTo ? hills : rankedList(hills, basis);
  const { items, outdated, keyOf, listeners } = useSteadyOrder(latest, question, view.isScrolled);
  const layout = useHillRowLayout(dates.length);
  const headingHeight = useHeadingHeight();
  const headings = { indices: headingIndices(items), height: headingHeight };
  const rows: Rows = { count: items.length, height: layout.height, headings };
  const inView = items
    .slice(...rowsInView(rows, view))
    .flatMap((item) => (isHeading(item) ? [] : item));

  const refresh = useRefreshForecasts();
  const scroller = useRef<ScrollView>(null);
  const scrollToTop = (): void => scroller.current?.scrollTo({ y: 0, animated: false });

  return (
    <>
      <Box style={styles.area}>
        <LongList
          ref={scroller}
          testID="picks"
          rows={rows}
          view={view}
          spareRows={SPARE_ROWS}
          refreshControl={<RefreshControl refreshing={false} onRefresh={refresh} />}
          {...listeners}
        >
          {(drawn) =>
            items
              .slice(...drawn)
              .map((item) =>
                isHeading(item) ? (
                  <ListHeading key={keyOf(item)} heading={item} />
                ) : (
                  <PickRow
                    key={keyOf(item)}
                    hill={item}
                    dates={dates}
                    layout={layout}
                    nearTo={nearTo}
                  />
                ),
              )
          }
        </LongList>
        {outdated && (
          <Box style={styles.floating}>
            <Button kind="primary" label="Show new ranking" onPress={scrollToTop} />
          </Box>
        )}
      </Box>
      <InViewFooter picks={picks} checking={checking} inView={inView} />
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  floating: { position: 'absolute', top: space.sm, alignSelf: 'center' },
});
