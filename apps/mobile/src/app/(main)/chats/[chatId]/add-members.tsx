import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { AddMembersScreen } from '../../../../features/chats/info/AddMembersScreen';

export default createChatRoute(AddMembersScreen);
