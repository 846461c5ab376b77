export { SignedInLayout as default } from '../../screens/root/signed-in-layout.tsx';

export const unstable_settings = { anchor: '(tabs)' };
