import type { ReactElement } from 'react';
import { Screen, ScrollingBody } from '@/shared/ui/screen';
import { SafetyAdvice } from './safety-advice';

export function SafetyScreen(): ReactElement {
  return (
    <Screen back title="Safety notice">
      <ScrollingBody>
        <SafetyAdvice />
      </ScrollingBody>
    </Screen>
  );
}
