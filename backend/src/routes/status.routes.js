import { health, queues } from '../controllers/status.controller.js';
import { ADMIN, ANYONE, route } from './common.js';

export const statusRoutes = [
  route('GET /health', 'Whether the database answers', { who: ANYONE, handle: health }),
  route('GET /queues', 'How much is waiting for admins', { who: ADMIN, handle: queues }),
];
