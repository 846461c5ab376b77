import { formatRoubles } from '@realtor/domain/formats/numbers';
import { createLoan, type LoanTerms } from '@realtor/domain/mortgages/loan-terms';
import { formatPercent, formatTerm } from '@realtor/domain/mortgages/mortgage-formats';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { calculateEarlyRepayment, calculateMonthlyPayment } from '@realtor/domain/mortgages/repayment';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** Returns a function that opens the share sheet with the quote as text. */
export function useShareQuote(program: MortgageProgram, terms: LoanTerms, extraPayment: number): () => void {
  const { t } = useTranslation('mortgages');
  const language = useLanguage();
  const { shareSheet } = useAdapters();
  const showError = useErrorToast();

  return () => {
    const loan = createLoan(terms, program.rate);
    const { monthCount, interestSaved } = calculateEarlyRepayment(loan, extraPayment);
    const quote = t('share.quote', {
      name: program.name,
      bank: program.bank,
      price: formatRoubles(terms.price),
      downPayment: formatRoubles(terms.downPayment),
      loan: formatRoubles(loan.principal),
      rate: formatPercent(program.rate, language),
      term: formatTerm(loan.monthCount, language),
      payment: formatRoubles(calculateMonthlyPayment(loan)),
    });
    const payMore = t('share.payMore', {
      extra: formatRoubles(extraPayment),
      term: formatTerm(monthCount, language),
      saved: formatRoubles(interestSaved),
    });
    const paragraphs = extraPayment > 0 ? [quote, payMore] : [quote];
    shareSheet.shareText([...paragraphs, t('estimateNotice')].join('\n\n')).catch(showError);
  };
}
