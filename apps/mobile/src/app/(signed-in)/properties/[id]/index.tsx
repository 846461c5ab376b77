export { PropertyScreen as default } from '../../../../screens/properties/property-screen.tsx';
