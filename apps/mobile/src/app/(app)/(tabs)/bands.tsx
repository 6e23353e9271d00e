export { BandsScreen as default } from '../../../features/bands/BandsScreen.tsx';
