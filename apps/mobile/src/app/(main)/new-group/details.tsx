export { NewGroupDetailsScreen as default } from '../../../features/chats/NewChatScreens';
