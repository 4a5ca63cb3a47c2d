import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { ChatInfoScreen } from '../../../../features/chats/info/ChatInfoScreen';

export default createChatRoute(ChatInfoScreen);
