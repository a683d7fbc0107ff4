import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/AppError';
import { CONTEXT_MESSAGE_COUNT } from '../domain/chat';
import { getNextTimestamp } from '../domain/timestamp';
import * as chatRepository from './database/chatRepository';
import { findScan } from './database/scanQueries';

/** The conversation with the assistant. `store.attachedScanId` goes with each new message. */
export function createChatService({ database, apiClient, entitlement, clock, createId }) {
  const store = createStore(() => ({ attachedScanId: null }));

  /** Inserts a message after the last one, even when the device clock has moved back. */
  async function appendMessage(connection, message) {
    const [last] = await chatRepository.listMessages(connection, { offset: 0, limit: 1 });
    const createdAt = getNextTimestamp(last?.createdAt, clock.getNow());
    await chatRepository.insertMessage(connection, { ...message, createdAt });
  }

  async function buildRequest(connection, { scanId }) {
    const messages = await chatRepository.listContextMessages(connection, CONTEXT_MESSAGE_COUNT);
    const scan = scanId && (await findScan(connection, scanId));
    return { messages, analysis: scan?.analysis };
  }

  /** Stores the reply, unless the conversation was cleared while the request was in flight. */
  async function recordReply(connection, { id, scanId }, text) {
    if (!(await chatRepository.updateMessageStatus(connection, id, 'sent'))) return;
    const reply = { id: createId(), role: 'assistant', text, scanId, status: 'sent' };
    await appendMessage(connection, reply);
  }

  async function deliverMessage(message, request) {
    try {
      const { text } = await apiClient.requestReply(request);
      await database.write((connection) => recordReply(connection, message, text));
    } catch (error) {
      const isStored = await database.write((connection) =>
        chatRepository.updateMessageStatus(connection, message.id, 'failed'),
      );
      if (isStored) throw error;
    }
  }

  /** Appends the user's message, and resolves with the body of its request. */
  async function stageMessage(connection, message) {
    await appendMessage(connection, { ...message, role: 'user', status: 'sending' });
    return buildRequest(connection, message);
  }

  /** Resolves with null when the message was already retried or cleared. */
  async function restageMessage(connection, message) {
    const storedMessage = await chatRepository.findMessage(connection, message.id);
    if (storedMessage?.status !== 'failed') return null;
    await chatRepository.deleteMessage(connection, message.id);
    return stageMessage(connection, message);
  }

  /**
   * Resolves with `{delivery}` once `stage` has stored the message. `delivery` resolves when the
   * reply is stored, and rejects after the message was marked `failed`.
   */
  async function submitMessage(message, stage) {
    if (!entitlement.isSubscriber()) {
      throw new AppError('subscription_required', 'Chat requires an active subscription');
    }
    const request = await database.write((connection) => stage(connection, message));
    return { delivery: request ? deliverMessage(message, request) : Promise.resolve() };
  }

  return {
    store,
    attachScan: (attachedScanId) => store.setState({ attachedScanId }),
    listMessages: (page) =>
      database.read((connection) => chatRepository.listMessages(connection, page)),

    sendMessage(text) {
      const scanId = store.getState().attachedScanId;
      return submitMessage({ id: createId(), text: text.trim(), scanId }, stageMessage);
    },

    /** Moves a failed message to the end of the conversation and sends it again. */
    retryMessage: ({ id, text, scanId }) => submitMessage({ id, text, scanId }, restageMessage),

    async clearConversation() {
      await database.write(chatRepository.deleteAllMessages);
      store.setState({ attachedScanId: null });
    },
  };
}
