export { ForwardScreen as default } from '../../../features/messages/actions/ForwardScreen';
