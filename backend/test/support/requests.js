import { fileForm } from './client.js';

/** Sends an example from the route table to its route, such as 'GET /orders/:id', as `user`. */
export function send(user, address, { params = [], query, body, headers, file }) {
  const [method, pattern] = address.split(' ');
  const values = [...params];
  const path = pattern.replace(/:\w+/g, () => values.shift());
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return user.call(method, path + search, file ? fileForm(file, body) : body, headers);
}

export const addressOf = ({ method, path }) => `${method} ${path}`;
