export { LicensesScreen as default } from '../../../../features/settings/about/LicensesScreen.tsx';
