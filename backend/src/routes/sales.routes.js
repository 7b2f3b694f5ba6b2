import { z } from 'zod';
import { SALES_PERIODS } from '#domain/sales.js';
import * as sales from '../controllers/sales.controller.js';
import { route, WHOLESALER } from './common.js';

const days = z.enum(SALES_PERIODS.map(String), 'Ask for 7, 30 or 90 days.').default('30');

export const salesRoutes = [
  route('GET /sales', 'A wholesaler’s sales by Indian calendar day, with top products and salons', {
    who: WHOLESALER,
    query: z.object({ days }),
    handle: sales.show,
  }),
];
