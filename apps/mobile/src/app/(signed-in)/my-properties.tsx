export { MyPropertiesScreen as default } from '../../screens/my-properties/my-properties-screen.tsx';
