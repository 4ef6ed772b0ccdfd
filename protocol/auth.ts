import { z } from 'zod';

export const credentialsSchema = z.object({
  token: z.string().min(1),
  memberId: z.string().min(1),
});
export type Credentials = z.infer<typeof credentialsSchema>;
