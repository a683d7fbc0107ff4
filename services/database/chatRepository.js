const SELECT_MESSAGES = `
  SELECT id, role, text, scan_id AS scanId, created_at AS createdAt, status FROM chat_messages`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

export function findMessage(connection, messageId) {
  return connection.getFirstAsync(`${SELECT_MESSAGES} WHERE id = ?`, [messageId]);
}

/** Lists messages, newest first. */
export function listMessages(connection, { offset, limit }) {
  return connection.getAllAsync(`${SELECT_MESSAGES} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

/** Lists the last `limit` messages that did not fail, oldest first. */
export async function listContextMessages(connection, limit) {
  const messages = await connection.getAllAsync(
    `${SELECT_MESSAGES} WHERE status <> 'failed' ${NEWEST_FIRST} LIMIT ?`,
    [limit],
  );
  return messages.reverse();
}

/** A `scanId` that no longer exists is stored as null. */
export function insertMessage(connection, { id, role, text, scanId, createdAt, status }) {
  return connection.runAsync(
    `INSERT INTO chat_messages (id, role, text, scan_id, created_at, status)
     VALUES (?, ?, ?, (SELECT id FROM scans WHERE id = ?), ?, ?)`,
    [id, role, text, scanId, createdAt, status],
  );
}

/** Returns whether the message exists. */
export async function updateMessageStatus(connection, messageId, status) {
  const { changes } = await connection.runAsync(
    'UPDATE chat_messages SET status = ? WHERE id = ?',
    [status, messageId],
  );
  return changes > 0;
}

export function failInterruptedMessages(connection) {
  return connection.runAsync("UPDATE chat_messages SET status = 'failed' WHERE status = 'sending'");
}

export function deleteMessage(connection, messageId) {
  return connection.runAsync('DELETE FROM chat_messages WHERE id = ?', [messageId]);
}

export function deleteAllMessages(connection) {
  return connection.runAsync('DELETE FROM chat_messages');
}
