export { BandSettingsScreen as default } from '../../../../features/bands/BandSettingsScreen.tsx';
