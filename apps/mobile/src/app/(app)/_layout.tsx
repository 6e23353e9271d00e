export { SignedInStack as default } from '../../features/shell/SignedInStack.tsx';
