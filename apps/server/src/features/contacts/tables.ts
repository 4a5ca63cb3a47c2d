export interface ContactTables {
  contacts: { ownerId: string; userId: string; name: string };
  blocks: {
    blockerId: string;
    blockedId: string;
    /** The id of the two users' direct chat, whether or not it exists. One lookup finds a block in either direction. */
    directChatId: string;
  };
}
