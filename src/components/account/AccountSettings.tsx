import type { ReactElement } from 'react';

import { UsageSettings } from './UsageSettings';

/** The account and usage groups of the Settings screen. */
export function AccountSettings(): ReactElement {
  return <UsageSettings />;
}
