export { JoinBandScreen as default } from '../../../features/bands/invites/JoinBandScreen.tsx';
