import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { SharedMediaScreen } from '../../../../features/media/shared/SharedMediaScreen';

export default createChatRoute(SharedMediaScreen);
