import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useFontScale, useTheme } from './appearance';
import { scaledType, Text } from './text';
import { space } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

/** Hill names and codes are not dictionary words, so nothing is corrected or suggested. */
export function TextField({ label, error, ...props }: Props): ReactElement {
  const theme = useTheme();
  const { fontFamily, fontSize } = scaledType('body', useFontScale());
  const borderColor = error === undefined ? theme.keyline : theme.danger;
  return (
    <View style={styles.field}>
      <Text variant="legend" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={theme.muted}
        style={[
          styles.input,
          { fontFamily, fontSize, borderColor, color: theme.ink, backgroundColor: theme.panel },
        ]}
        {...props}
      />
      {error !== undefined && (
        <Text role="alert" variant="control" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: 48, paddingHorizontal: space.md, paddingVertical: space.sm, borderWidth: 1 },
});
