export { ChatListScreen as default } from '../../features/chats/ChatListScreen';
