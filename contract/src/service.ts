import { z } from 'zod';
import { endpoints } from './endpoint';

export const serviceApi = endpoints({
  health: {
    summary: 'Whether the server and its database answer',
    method: 'GET',
    path: '/health',
    access: 'open',
    response: z.object({ status: z.enum(['ok', 'degraded']) }),
  },
  about: {
    summary: 'The contact address of the operator, and the base of shared links',
    method: 'GET',
    path: '/about',
    access: 'open',
    response: z.object({ contactEmail: z.string().nullable(), publicUrl: z.string() }),
  },
});
