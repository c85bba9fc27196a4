import type { ReactElement } from 'react';
import { useOpenLink } from '@/hooks/use-links';
import { LinkRow } from '@/shared/ui/menu-row';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { CREDITS } from './credits';

export function CreditsScreen(): ReactElement {
  const openLink = useOpenLink();
  return (
    <Screen back title="Data sources">
      <ScrollingBody>
        {CREDITS.map(({ title, text, links }) => (
          <Section key={title} title={title}>
            <Text>{text}</Text>
            {Object.entries(links).map(([label, url]) => (
              <LinkRow key={label} label={label} onPress={() => openLink('credit', url)} />
            ))}
          </Section>
        ))}
      </ScrollingBody>
    </Screen>
  );
}
