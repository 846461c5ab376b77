export { SendSelectionScreen as default } from '../../screens/selections/send-selection-screen.tsx';
