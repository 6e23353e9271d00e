export { SuggestionScreen as default } from '../../../features/suggestions/SuggestionScreen.tsx';
