import type { ReactElement } from 'react';

import { AppText } from './AppText';

/** A quiet heading above cards. */
export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="muted">
      {title}
    </AppText>
  );
}
