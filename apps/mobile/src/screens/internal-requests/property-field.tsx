import Building from 'lucide-react-native/icons/building';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { useProperty } from '../../features/properties/use-property.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { PropertyOptions } from './property-options.tsx';

interface PropertyFieldProps {
  /** A property id. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Offers only the user's own listings. Otherwise a search covers every listing. */
  isOwnOnly: boolean;
  error?: string;
}

export function PropertyField({ value, onChange, isOwnOnly, error }: PropertyFieldProps): ReactNode {
  const { t } = useTranslation('internalRequests');
  const [isOpen, setIsOpen] = useState(false);

  function pickProperty(propertyId: string): void {
    onChange(propertyId);
    setIsOpen(false);
  }

  return (
    <>
      {value === null ? (
        <PickerField
          label={t('form.property')}
          icon={Building}
          valueText={null}
          placeholder={t(isOwnOnly ? 'picker.title' : 'picker.none')}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ChosenProperty id={value} onPress={() => setIsOpen(true)} onRemove={() => onChange(null)} />
      )}
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('picker.title')}>
        <PropertyOptions isOwnOnly={isOwnOnly} onPick={pickProperty} />
      </Sheet>
    </>
  );
}

function ChosenProperty({
  id,
  onPress,
  onRemove,
}: {
  id: string;
  onPress: () => void;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation(['internalRequests', 'common']);
  const { translateError } = useErrorText();
  const { data: property, error } = useProperty(id);
  const action = <IconButton icon={X} variant="subtle" label={t('picker.remove')} onPress={onRemove} />;
  return (
    <Field label={t('form.property')}>
      <RowGroup>
        {property ? (
          <PropertyRow property={property} onPress={onPress} action={action} />
        ) : (
          <ListRow title={error ? translateError(error) : t('common:loading')} action={action} />
        )}
      </RowGroup>
    </Field>
  );
}
