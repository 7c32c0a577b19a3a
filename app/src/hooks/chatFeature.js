import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { runOutbox } from '../api/outbox';
import { sendFrame } from '../api/transport/socket';
import { pagedItems } from '../utils/lists';
import { useUser } from './account';
import { chatKeys } from './chat';
import { useFrame } from './connection';
import { noticeKeys } from './notifications';
import { refetchKeys } from './queryClient';

/** Applies a frame to a thread's cached pages, which saves fetching them all again. */
function patchHistory(queryClient, address, changePages) {
  const key = chatKeys.history(address);
  const state = queryClient.getQueryState(key);
  if (!state) return;
  if (state.data) queryClient.setQueryData(key, { ...state.data, pages: changePages(state.data.pages) });
  // A reply that is on its way would overwrite the patch, and a patch would make outdated pages look fresh.
  if (state.fetchStatus !== 'idle' || state.isInvalidated) refetchKeys(queryClient, [key]);
}

const withMessage = (message) => (pages) => {
  if (pagedItems({ pages }).some(({ id }) => id === message.id)) return pages;
  const [newest, ...older] = pages;
  return [{ ...newest, items: [message, ...newest.items].sort((a, b) => b.seq - a.seq) }, ...older];
};

const withReceipt = (receipt, field) => (pages) => {
  const isCovered = (message) => message.senderId === receipt.senderId && message.seq <= receipt.seq && !message[field];
  const stamp = (message) => (isCovered(message) ? { ...message, [field]: receipt[field] } : message);
  return pages.map((page) => ({ ...page, items: page.items.map(stamp) }));
};

function ChatCompanion() {
  const queryClient = useQueryClient();
  const userId = useUser().id;
  useEffect(() => runOutbox(userId), [userId]);
  useFrame('ready', () => sendFrame('message.caughtUp'));
  useFrame('message.stored', (message) => patchHistory(queryClient, message, withMessage(message)));
  useFrame('message.send', (message) => {
    patchHistory(queryClient, message, withMessage(message));
    if (message.recipientId === userId) sendFrame('message.delivered', { id: message.id });
  });
  useFrame('message.delivered', (receipt) => patchHistory(queryClient, receipt, withReceipt(receipt, 'deliveredAt')));
  useFrame('message.read', (receipt) => patchHistory(queryClient, receipt, withReceipt(receipt, 'readAt')));
  return null;
}

export const chatFeature = {
  Companion: ChatCompanion,
  frames: {
    'message.send': () => [chatKeys.threads],
    'message.read': () => [chatKeys.threads, noticeKeys.all],
    'thread.changed': () => [chatKeys.all],
  },
};
