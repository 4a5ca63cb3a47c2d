export { JoinScreen as default } from '../../../features/chats/JoinScreen';
