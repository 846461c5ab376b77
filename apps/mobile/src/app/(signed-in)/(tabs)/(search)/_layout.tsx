export { StackLayout as default } from '../../../../screens/root/stack-layout.tsx';

export const unstable_settings = { anchor: 'index' };
