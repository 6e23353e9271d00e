export { RepertoireScreen as default } from '../../../../features/bands/repertoire/RepertoireScreen.tsx';
