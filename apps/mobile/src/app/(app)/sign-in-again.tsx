export { SignInAgainScreen as default } from '../../features/auth/SignInAgainScreen.tsx';
