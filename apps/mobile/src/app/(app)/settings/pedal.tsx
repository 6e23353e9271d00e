export { PedalScreen as default } from '../../../features/session/pedal/PedalScreen.tsx';
