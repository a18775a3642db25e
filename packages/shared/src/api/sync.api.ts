import type { ApiClient } from './client';
import { PHOTO_TYPE, pullReplySchema, pushReplySchema, receiptSchema, type SyncBackend } from './sync.types';

export function createSyncApi({ request }: Pick<ApiClient, 'request'>): SyncBackend {
  return {
    push: (checkpoint, entriesJson, options) =>
      request({
        ...options,
        method: 'POST',
        url: '/sync/push',
        params: checkpoint,
        headers: { 'content-type': 'application/json' },
        data: `{"entries":${entriesJson}}`,
        // axios would parse the text again, only to see that it is JSON.
        transformRequest: [],
        reply: pushReplySchema,
      }),

    pull: (query, options) => request({ ...options, url: '/sync/pull', params: query, reply: pullReplySchema }),

    putPhoto: (checkpoint, hash, bytes, options) =>
      request({
        ...options,
        method: 'PUT',
        url: `/photos/${hash}`,
        params: checkpoint,
        headers: { 'content-type': PHOTO_TYPE },
        // A copy, because axios sends the whole buffer behind a view.
        data: new Uint8Array(bytes).buffer,
        reply: receiptSchema,
      }),

    getPhoto: async (hash, options) =>
      new Uint8Array(await request<ArrayBuffer>({ ...options, url: `/photos/${hash}`, responseType: 'arraybuffer' })),
  };
}
