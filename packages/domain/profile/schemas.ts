import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';
import { passSchema } from '../passes/schemas.ts';
import { internationalPhoneSchema, phoneSchema } from '../phone/phone-number.ts';
import { nameSchema } from '../text/text-schema.ts';

const trustedContactSchema = z.object({ name: nameSchema, phone: internationalPhoneSchema });
export type TrustedContact = z.infer<typeof trustedContactSchema>;

/** `name` and `campusId` are null until the first run has asked for them. */
export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  phone: z.string(),
  name: z.string().nullable(),
  campusId: idSchema.nullable(),
  trustedContact: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z
  .object({ name: nameSchema, campusId: idSchema, trustedContact: trustedContactSchema.nullable() })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const deletionPreviewSchema = z.object({
  /** The sign-in number, which receives any money unless the request names another. */
  phone: z.string(),
  walletBalancePesewas: z.int(),
  /** The wallet balance less goodwill and debts. */
  refundPesewas: z.int(),
  passes: z.array(passSchema),
  /** Null unless the user was ever registered as a driver. Negative if they owe the operator. */
  driverBalancePesewas: z.int().nullable(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountDeletionRequestSchema = z.object({
  /** The wallet balance that the user was shown. It becomes a refund due. */
  expectedBalancePesewas: z.int32().nonnegative(),
  /** Receives the refund. Defaults to the account's phone. */
  payoutPhone: phoneSchema.optional(),
  /** Lets the app ask for the outcome after the deletion has ended its session. */
  requestId: idSchema.optional(),
});
export type AccountDeletionRequest = z.infer<typeof accountDeletionRequestSchema>;
