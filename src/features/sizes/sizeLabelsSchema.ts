import { z } from 'zod/v3';

export const genderSchema = z.enum(['men', 'women', 'kids']);

export const sizeLabelsSchema = z.object({
  key: z.string(),
  sizeEU: z.string(),
  sizeUS: z.string(),
  sizeUK: z.string(),
  cm: z.string().nullable(),
  label: z.string().nullable(),
  isApproximate: z.boolean(),
});
