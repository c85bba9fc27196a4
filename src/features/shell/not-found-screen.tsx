import type { ReactElement } from 'react';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen back title="Not found">
      <EmptyState
        icon="compass"
        title="This link leads to no hill or page"
        text="Go back, or search for the hill by name."
      />
    </Screen>
  );
}
