export { HiddenChatsScreen as default } from '../../features/settings/hidden-chats/HiddenChatsScreen';
