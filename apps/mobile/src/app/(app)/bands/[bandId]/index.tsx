export { BandDetailScreen as default } from '../../../../features/bands/BandDetailScreen.tsx';
