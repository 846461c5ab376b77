export { EditPropertyScreen as default } from '../../../../screens/my-properties/edit-property-screen.tsx';
