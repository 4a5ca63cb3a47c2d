import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { ChatSearchScreen } from '../../../../features/messages/ChatSearchScreen';

export default createChatRoute(ChatSearchScreen);
