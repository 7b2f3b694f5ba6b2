import { useQueryClient } from '@tanstack/react-query';
import { api } from './client';
import { keyOf, useList, useRecord, useWrite } from './hooks';

const QUEUE = { regStatus: 'pending' };

/** `{ registrations, products, deletions }` */
export const useQueueCounts = () => useRecord('/queues');

export const useRegistrationQueue = filters => useList('/businesses', { ...QUEUE, ...filters });

/** Never from an earlier visit, since an admin decides on the version first shown. */
export const useBusinessToReview = id => useRecord(`/businesses/${id}`, {}, { gcTime: 0 });

/** Idle without a pincode. One that the table lacks is a 404. */
export const usePincodeCentre = pincode =>
  useRecord(
    `/geo/pincode/${pincode}`,
    {},
    { enabled: Boolean(pincode), staleTime: 'static', meta: { persist: false } },
  );

export const useFindPincodeCentre = () =>
  useWrite(({ pincode }) => api.get(`/geo/pincode/${pincode}`), { refreshes: false });

export const useRegister = () => useWrite(values => api.post('/businesses', values));

/** An owner reads the business from `/me`, and the next write needs its version before that reloads. */
function useBusinessWrite(send) {
  const client = useQueryClient();
  const showInAccount = business =>
    client.setQueriesData({ queryKey: keyOf('/me') }, me =>
      me?.business?.id === business.id
        ? { ...me, business, regStatus: business.regStatus }
        : undefined,
    );
  return useWrite(
    async variables => {
      const business = await send(variables);
      showInAccount(business);
      return business;
    },
    { collection: '/businesses' },
  );
}

/** Takes `{ id, version }` and the changed fields. */
export const useEditBusiness = () =>
  useBusinessWrite(({ id, ...changes }) => api.patch(`/businesses/${id}`, changes));

export const useResubmit = () =>
  useBusinessWrite(({ id, version }) => api.post(`/businesses/${id}/submit`, { version }));

/** Asked afresh, since other admins work on the queue too, and under the filters last used. */
async function nextInQueue(client, decided) {
  const [shown] = client
    .getQueryCache()
    .findAll({ queryKey: [...keyOf('/businesses'), QUEUE] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const { items } = await api.get('/businesses', { ...QUEUE, ...shown?.queryKey[1], limit: 100 });
  return items.find(item => item.waitingSince >= decided.waitingSince) ?? items[0];
}

/** Takes `{ action, version, reason }`, and gives the next business that is waiting, if any. */
export function useDecide(business) {
  const client = useQueryClient();
  return useWrite(async ({ action, ...body }) => {
    await api.post(`/businesses/${business.id}/${action}`, body);
    return nextInQueue(client, business).catch(() => undefined);
  });
}
