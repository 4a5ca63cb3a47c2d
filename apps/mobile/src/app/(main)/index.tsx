export { ChatListScreen as default } from '../../features/chats/list/ChatListScreen';
