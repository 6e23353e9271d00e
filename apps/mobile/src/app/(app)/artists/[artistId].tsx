export { ArtistScreen as default } from '../../../features/artists/ArtistScreen.tsx';
