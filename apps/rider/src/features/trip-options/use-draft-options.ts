import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { guestSchema } from '@campus-ride/domain/bookings/schemas';
import { seatCountSchema } from '@campus-ride/domain/fares/schemas';
import { inviteeSchema } from '@campus-ride/domain/groups/schemas';
import { useEffect, useState } from 'react';
import { z } from 'zod';

const draftOptionsSchema = z.object({
  seatCount: seatCountSchema,
  isShared: z.boolean(),
  scheduledFor: z.coerce.date().nullable(),
  guest: guestSchema.nullable(),
  invitees: z.array(inviteeSchema),
  /** Until the rider chooses a method for this trip, a usable pass is selected. */
  hasChosenPayment: z.boolean(),
});
export type DraftOptions = z.infer<typeof draftOptionsSchema>;

const LAST_DRAFT: StoredValue<{ draftId: string; options: DraftOptions } | null> = {
  key: 'tripPlan.lastDraft',
  schema: z.object({ draftId: z.string(), options: draftOptionsSchema }).nullable(),
  defaultValue: null,
};

/** The options are stored under `draftId`, so they survive Back, a change of either end, and a reload on the web. */
export function useDraftOptions(
  draftId: string,
  initialOptions: DraftOptions,
): [DraftOptions, (changes: Partial<DraftOptions>) => void] {
  const { localStore } = useAppRuntime();
  const [options, setOptions] = useState(() => {
    const lastDraft = localStore.read(LAST_DRAFT);
    return lastDraft?.draftId === draftId ? lastDraft.options : initialOptions;
  });

  useEffect(() => localStore.write(LAST_DRAFT, { draftId, options }), [localStore, draftId, options]);

  return [options, (changes): void => setOptions((currentOptions) => ({ ...currentOptions, ...changes }))];
}
