import { createChatRoute } from '../../../../features/chats/ChatRoute';
import { GameScreen } from '../../../../features/games/GameScreen';

export default createChatRoute(GameScreen);
