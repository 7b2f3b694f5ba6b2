import { z } from 'zod';
import { adminReason } from './fields.js';

export const suspension = z.object({ reason: adminReason });
