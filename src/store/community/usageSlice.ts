import { z } from 'zod';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

const usageSchema = z.object({
  isEnabled: z.boolean(),
  /** The UTC day, as the server counts days, of the last `open` event. */
  lastOpenDay: z.iso.date().nullable(),
});

export const usageSlice = createSingleRecordSlice<'usage', z.infer<typeof usageSchema>>({
  name: 'usage',
  schema: usageSchema,
  defaults: { isEnabled: false, lastOpenDay: null },
});

export const { update: updateUsage, selectValue: selectUsage } = usageSlice;
