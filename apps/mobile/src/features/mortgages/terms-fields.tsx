import { BORROWER_CATEGORIES } from '@realtor/domain/mortgages/program';
import { resolveTermsDraft, type TermsDraft } from '@realtor/domain/mortgages/terms-draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ChipField } from '../../ui/chip-field.tsx';
import { Field } from '../../ui/field.tsx';
import { NumberField } from '../../ui/number-field.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useErrorText } from '../../ui/use-error-text.ts';

interface TermsFieldsProps {
  draft: TermsDraft;
  onChange: (draft: TermsDraft) => void;
  /** An empty field is an error only after an attempt to submit. */
  showsRequiredErrors?: boolean;
}

export function TermsFields({ draft, onChange, showsRequiredErrors }: TermsFieldsProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const { translateCode } = useErrorText();
  const { downPaymentAmount, downPaymentPercent, errorCodes } = resolveTermsDraft(draft);

  function getErrorText(code: string | undefined): string | undefined {
    return code && (code !== 'required' || showsRequiredErrors) ? translateCode(code) : undefined;
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <View style={styles.wide}>
          <NumberField
            label={t('fields.price')}
            suffix="₽"
            value={draft.price}
            error={getErrorText(errorCodes.price)}
            onChange={(price) => onChange({ ...draft, price })}
          />
        </View>
        <View style={styles.narrow}>
          <NumberField
            label={t('fields.term')}
            value={draft.termYears}
            error={getErrorText(errorCodes.termYears)}
            onChange={(termYears) => onChange({ ...draft, termYears })}
          />
        </View>
      </View>
      <Field label={t('fields.downPayment')}>
        <View style={styles.row}>
          <View style={styles.wide}>
            <NumberField
              label={t('fields.downPayment')}
              isLabelHidden
              suffix="₽"
              value={downPaymentAmount}
              error={getErrorText(errorCodes.downPayment)}
              onChange={(value) => onChange({ ...draft, downPayment: { unit: 'roubles', value } })}
            />
          </View>
          <View style={styles.narrow}>
            <NumberField
              label={t('fields.downPaymentPercent')}
              isLabelHidden
              isDecimal
              suffix="%"
              value={downPaymentPercent}
              returnKeyType="done"
              onSubmitEditing={() => Keyboard.dismiss()}
              onChange={(value) => onChange({ ...draft, downPayment: { unit: 'percent', value } })}
            />
          </View>
        </View>
      </Field>
      <ChipField
        label={t('fields.category')}
        options={BORROWER_CATEGORIES}
        getOptionLabel={(category) => t(`categories.${category}`)}
        value={draft.borrowerCategory}
        onChange={(borrowerCategory) => onChange({ ...draft, borrowerCategory })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  wide: { flex: 5 },
  narrow: { flex: 3 },
});
