import { z } from 'zod';

const operatorSchema = z.object({
  name: z.string(),
  /** E.164. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

const featuresSchema = z.object({
  /** Top-ups, passes paid by mobile money, and transfers to drivers and riders. */
  hasMobileMoney: z.boolean(),
  /** Voice calls between a rider and a driver. */
  hasCalls: z.boolean(),
});
export type Features = z.infer<typeof featuresSchema>;

export const deploymentSchema = z.object({ operator: operatorSchema, features: featuresSchema });
export type Deployment = z.infer<typeof deploymentSchema>;
