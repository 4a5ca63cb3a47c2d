import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { ChatScreen } from '../../../../features/messages/ChatScreen';

export default createChatRoute(ChatScreen);
