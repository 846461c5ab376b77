export { CalculatorScreen as default } from '../../../screens/mortgages/calculator-screen.tsx';
