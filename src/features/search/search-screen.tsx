import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { type Area, AREAS } from '@/core/hills/areas';
import { HILLS } from '@/core/hills/catalogue';
import { createHillSearch, MAX_MATCHES, type SearchMatch } from '@/core/hills/search';
import { useAppDispatch } from '@/hooks/use-store';
import { searchMade } from '@/shared/store/activity';
import { useTheme } from '@/shared/ui/appearance';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { space } from '@/shared/ui/theme';
import { AreaHeading } from './area-heading';
import { HillLink, useLineHeight } from './hill-link';

type Line = Area | SearchMatch;

const MAX_QUERY_LENGTH = 100;
/** A search counts as made once typing has paused for this long. */
const TYPING_PAUSE_MS = 1000;

const browseLines = (expanded: readonly Area[]): Line[] =>
  AREAS.flatMap((area): Line[] =>
    expanded.includes(area)
      ? [area, ...area.hills.map((hill) => ({ hill, matchedName: hill.name }))]
      : [area],
  );

const countLabel = (count: number): string =>
  count < MAX_MATCHES ? `${count} found` : `First ${count} found`;

export function SearchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().keyline;
  const height = useLineHeight();
  const [search] = useState(() => createHillSearch(HILLS));
  const [text, setText] = useState('');
  const [expanded, setExpanded] = useState<Area[]>([]);
  const query = useDeferredValue(text.trim());
  const matches = useMemo(() => (query ? search(query) : undefined), [query, search]);
  const areaLines = useMemo(() => browseLines(expanded), [expanded]);

  const list = useRef<FlatList<Line>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    if (!matches) return;
    const timer = setTimeout(
      dispatch,
      TYPING_PAUSE_MS,
      searchMade({ resultCount: matches.length }),
    );
    return () => clearTimeout(timer);
  }, [matches, dispatch]);

  const toggle = (area: Area): void =>
    setExpanded(
      expanded.includes(area) ? expanded.filter((open) => open !== area) : [...expanded, area],
    );

  return (
    <Screen title="Search">
      <View style={[styles.form, { borderColor }]}>
        <TextField
          label="Hill name"
          placeholder="Such as Ben Lomond or Tryfan"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          clearButtonMode="always"
          enterKeyHint="search"
        />
        <Text role="heading" aria-level={2} aria-live="polite" variant="legend" tone="muted">
          {matches ? countLabel(matches.length) : 'Browse by area'}
        </Text>
      </View>
      <FlatList
        ref={list}
        data={matches ?? areaLines}
        keyExtractor={(line) => ('hill' in line ? line.hill.id : line.name)}
        renderItem={({ item: line }) =>
          'hill' in line ? (
            <HillLink hill={line.hill} name={line.matchedName} />
          ) : (
            <AreaHeading
              area={line}
              expanded={expanded.includes(line)}
              onPress={() => toggle(line)}
            />
          )
        }
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialNumToRender={12}
        windowSize={3}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No hill has that name"
            text="Try fewer letters, or clear them to browse by area."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg, paddingBottom: space.xs, borderBottomWidth: 1 },
});
