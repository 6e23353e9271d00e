export { JoinBandScreen as default } from '../../../features/bands/JoinBandScreen.tsx';
