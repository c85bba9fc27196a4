import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IssuedCode } from '@/core/sync/contract';
import { useTheme } from '@/shared/ui/appearance';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { expiryLabel } from './wording';

export function IssuedCodeCard({ code, expiresAt }: IssuedCode): ReactElement {
  const theme = useTheme();
  const [wasCopied, setWasCopied] = useState<boolean>();
  const copy = (): void => void setStringAsync(code).then(setWasCopied, () => setWasCopied(false));

  return (
    <View style={styles.card}>
      <View
        role="alert"
        style={[styles.box, { backgroundColor: theme.panel, borderColor: theme.ink }]}
      >
        <Text selectable testID="sync-code" variant="title" maxScale={1.1} style={styles.code}>
          {code}
        </Text>
        <Text variant="small" tone="muted" style={styles.expiry}>
          {expiryLabel(expiresAt)}
        </Text>
      </View>
      <Button
        kind="primary"
        icon={wasCopied ? 'check' : 'copy'}
        label={wasCopied ? 'Copied' : 'Copy code'}
        onPress={copy}
      />
      {wasCopied === false && (
        <Notice announce kind="danger" text="Couldn't copy the code. Write it down instead." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  box: {
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
    borderWidth: 1,
  },
  code: { letterSpacing: 2, textAlign: 'center' },
  expiry: { textAlign: 'center' },
});
