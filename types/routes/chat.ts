export type ChatRoutes = {
  /** An order's conversation has the order's id. */
  Conversation: { conversationId: string };
  NewChat: undefined;
};
