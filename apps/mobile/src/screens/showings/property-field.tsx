import { createChoiceFromCard, type PropertyChoice } from '@realtor/domain/showings/property-choice';
import Building from 'lucide-react-native/icons/building';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProperty } from '../../features/properties/use-property.ts';
import { ShowingPropertyRow } from '../../features/showings/showing-property-row.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { PropertyOptions } from './property-options.tsx';

interface PropertyFieldProps {
  value: PropertyChoice | null;
  onChange: (value: PropertyChoice | null) => void;
  /** The listings that were sent to this request's client are offered first. */
  requestId: string | null;
}

export function PropertyField({ value, onChange, requestId }: PropertyFieldProps): ReactNode {
  const { t } = useTranslation('showings');
  const [isOpen, setIsOpen] = useState(false);

  function chooseProperty(choice: PropertyChoice | null): void {
    onChange(choice);
    setIsOpen(false);
  }

  return (
    <>
      {value ? (
        <ChosenProperty choice={value} onPress={() => setIsOpen(true)} onRemove={() => onChange(null)} />
      ) : (
        <PickerField
          label={t('form.property')}
          icon={Building}
          valueText={null}
          placeholder={t('form.noProperty')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('form.noProperty')}>
        <PropertyOptions requestId={requestId} onChoose={chooseProperty} />
      </Sheet>
    </>
  );
}

function ChosenProperty({
  choice,
  onPress,
  onRemove,
}: {
  choice: PropertyChoice;
  onPress: () => void;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation('showings');
  // Loading the listing also stores its offline copy, from which the form takes the door contact.
  const { data: detail } = useProperty(choice.id);
  const { property } = detail ? createChoiceFromCard(detail) : choice;
  return (
    <Field label={t('form.property')}>
      <RowGroup>
        <ShowingPropertyRow
          property={property}
          onPress={onPress}
          action={
            <IconButton icon={X} variant="subtle" label={t('form.removeProperty')} onPress={onRemove} />
          }
        />
      </RowGroup>
    </Field>
  );
}
