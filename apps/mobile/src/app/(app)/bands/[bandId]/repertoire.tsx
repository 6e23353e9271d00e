export { RepertoireScreen as default } from '../../../../features/repertoire/RepertoireScreen.tsx';
