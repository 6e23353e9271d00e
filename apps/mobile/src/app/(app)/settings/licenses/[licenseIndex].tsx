export { LicenseTextScreen as default } from '../../../../features/settings/about/LicenseTextScreen.tsx';
