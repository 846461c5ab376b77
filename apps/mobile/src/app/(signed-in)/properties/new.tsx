export { NewPropertyScreen as default } from '../../../screens/my-properties/new-property-screen.tsx';
