import { z } from 'zod';
import { endpoints } from './endpoint';
import { idParams } from './fields';
import { memberSchema } from './members';

export const profileSchema = memberSchema.extend({ connectionCount: z.int() }).meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;

export const profilesApi = endpoints({
  get: {
    summary: 'A member with the sections of their profile',
    method: 'GET',
    path: '/members/:id',
    params: idParams,
    response: profileSchema,
  },
});
