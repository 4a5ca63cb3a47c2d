import { extractSearchWords } from '@messenger/protocol';

// Each indexed word starts with part of its chat's id, so a search reads only the index entries of its own chats.
function getIndexPrefix(chatId: string): string {
  return chatId.slice(0, 8);
}

/** Returns a tsvector literal. The words contain only letters, digits and emoji, so they need no quoting. */
export function buildSearchVector(chatId: string, text: string | null): string | null {
  const prefix = getIndexPrefix(chatId);
  return (
    text &&
    extractSearchWords(text)
      .map((word) => prefix + word)
      .join(' ')
  );
}

/** Returns a tsquery literal that matches a message of chatId in which each of words starts a word. */
export function buildSearchQuery(chatId: string, words: string[]): string {
  return words.map((word) => `${getIndexPrefix(chatId)}${word}:*`).join(' & ');
}
