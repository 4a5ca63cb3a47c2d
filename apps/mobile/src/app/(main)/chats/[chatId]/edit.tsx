import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { EditChatScreen } from '../../../../features/chats/info/EditChatScreen';

export default createChatRoute(EditChatScreen);
