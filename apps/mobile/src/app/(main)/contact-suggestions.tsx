export { SuggestionsScreen as default } from '../../features/contacts/SuggestionsScreen';
