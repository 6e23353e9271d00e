import { z } from 'zod';

/** What a session plays. `id` is that of the setlist, of the rehearsing band or of the song. */
export const sessionSourceSchema = z.object({
  kind: z.enum(['setlist', 'rehearsal', 'song']),
  id: z.string(),
});

export type SessionSource = z.infer<typeof sessionSourceSchema>;
