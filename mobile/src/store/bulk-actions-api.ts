import type {
  BulkActionResponse,
  BulkAssignRequest,
  BulkCancelRequest,
  BulkRescheduleRequest,
  BulkTransferRequest,
} from '@waypost/domain/bulk-actions';
import { serverApi } from './server-api';

type ActionOf<Type, Request> = { type: Type } & Omit<Request, 'clientId'>;

export type BulkAction =
  | ActionOf<'assign', BulkAssignRequest>
  | ActionOf<'reschedule', BulkRescheduleRequest>
  | ActionOf<'cancel', BulkCancelRequest>
  | ActionOf<'transfer', BulkTransferRequest>;

const bulkActionsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    applyBulkAction: build.mutation<BulkActionResponse, BulkAction & { clientId: string }>({
      query: ({ type, ...data }) => ({ method: 'POST', url: `/bulk-actions/${type}`, data }),
      invalidatesTags: ['TaskList', 'Task', 'Users'],
    }),
  }),
});

export const { useApplyBulkActionMutation } = bulkActionsApi;
