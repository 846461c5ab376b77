export { ProgramScreen as default } from '../../../../screens/mortgages/program-screen.tsx';
