export { NewGroupMembersScreen as default } from '../../../features/chats/NewChatScreens';
