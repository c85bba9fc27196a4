import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { type Area, AREAS } from '@/core/hills/areas';
import { HILLS } from '@/core/hills/catalogue';
import { createSearch } from '@/core/hills/search';
import { useAppDispatch } from '@/hooks/use-store';
import { searchMade } from '@/shared/store/activity';
import { useTheme } from '@/shared/ui/appearance';
import { EmptyState } from '@/shared/ui/empty-state';
import { LongList } from '@/shared/ui/long-list/long-list';
import { useListView } from '@/shared/ui/long-list/use-list-view';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { space } from '@/shared/ui/theme';
import { AreaHeading } from './area-heading';
import { HillLink, useLineHeight } from './hill-link';
import { headingOf, keyOf, linesOf } from './lines';
import { useKeyboardCover } from './use-keyboard-cover';

const MAX_QUERY_LENGTH = 100;
/** The title, field and tabs take at least this much of the window. */
const SURROUND_HEIGHT = 220;
const SPARE_ROWS = 10;
/** A search counts as made once typing has paused for this long. */
const TYPING_PAUSE_MS = 1000;
/** The web takes any scroll for a drag, and would leave the field. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function SearchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useTheme().keyline;
  const height = useLineHeight();
  const paddingBottom = useKeyboardCover();
  // The names are prepared as the screen opens, so that no keystroke waits for it.
  const [search] = useState(() => createSearch(HILLS, AREAS));
  const [text, setText] = useState('');
  const [opened, setOpened] = useState<Area[]>([]);
  const query = useDeferredValue(text.trim());
  const results = useMemo(() => (query ? search(query) : undefined), [query, search]);

  const lines = linesOf(results, opened);
  const view = useListView(SURROUND_HEIGHT, query);

  useEffect(() => {
    if (!results) return;
    const resultCount = results.hills.length;
    const timer = setTimeout(dispatch, TYPING_PAUSE_MS, searchMade({ resultCount }));
    return () => clearTimeout(timer);
  }, [results, dispatch]);

  function type(typed: string): void {
    setText(typed);
    if (opened.length > 0) setOpened([]);
  }

  const toggle = (area: Area): void =>
    setOpened(opened.includes(area) ? opened.filter((other) => other !== area) : [...opened, area]);

  return (
    <Screen title="Search">
      <View style={[styles.form, { borderColor }]}>
        <TextField
          label="Hill name"
          placeholder="Or area, such as Skye"
          value={text}
          onChangeText={type}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          clearButtonMode="always"
          enterKeyHint="search"
        />
        <Text role="heading" aria-level={2} aria-live="polite" variant="legend" tone="muted">
          {headingOf(results)}
        </Text>
      </View>
      <LongList
        testID="search-list"
        rows={{ count: lines.length, height }}
        view={view}
        spareRows={SPARE_ROWS}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingBottom }}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        whenEmpty={
          <EmptyState
            icon="search"
            title="No hill has that name"
            text="Try fewer letters, or clear them to browse by area."
          />
        }
      >
        {(drawn) =>
          lines
            .slice(...drawn)
            .map((line) =>
              'hill' in line ? (
                <HillLink key={keyOf(line)} hill={line.hill} name={line.matchedName} />
              ) : (
                <AreaHeading
                  key={keyOf(line)}
                  area={line}
                  expanded={opened.includes(line)}
                  onPress={() => toggle(line)}
                />
              ),
            )
        }
      </LongList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, padding: space.lg, paddingBottom: space.xs, borderBottomWidth: 1 },
});
