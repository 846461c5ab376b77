export { GalleryScreen as default } from '../../../../screens/properties/gallery-screen.tsx';
