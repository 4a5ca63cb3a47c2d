import { expect } from 'vitest';
import { connectSocket, createDirectChat } from '../support';

export function connectToNode(node, user) {
  return connectSocket(node, user.accessToken);
}

/** Resolves when targetNode has handled every event that sourceNode has emitted so far. */
export async function waitForEvents(sourceNode, targetNode) {
  const { chatId, sender, recipient } = await createDirectChat(sourceNode);
  const connection = await connectToNode(targetNode, recipient);
  await sender.sendMessage({ chatId });
  await expect.poll(() => connection.listEvents('messageAdded')).toHaveLength(1);
}
