import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { ViewerScreen } from '../../../../features/media/viewer/ViewerScreen';

export default createChatRoute(ViewerScreen);
