export { ArtistsScreen as default } from '../../../features/artists/ArtistsScreen.tsx';
