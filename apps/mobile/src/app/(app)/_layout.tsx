export { SignedInStack as default } from '../../shell/SignedInStack.tsx';
