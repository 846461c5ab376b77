export { CrashScreen as ErrorBoundary } from '../screens/root/crash-screen.tsx';
export { RootLayout as default } from '../screens/root/root-layout.tsx';
