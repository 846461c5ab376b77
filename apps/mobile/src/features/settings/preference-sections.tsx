import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { usePreferences } from './preferences-store.ts';

export const PreferenceSections = observer(function PreferenceSections(): ReactNode {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  return (
    <>
      <Section title={t('language')}>
        <SegmentedControl
          value={preferences.values.language}
          onChange={(language) => preferences.update({ language })}
          options={[
            { value: 'system', label: t('system') },
            { value: 'en', label: 'English' },
            { value: 'ru', label: 'Русский' },
          ]}
        />
      </Section>
      <Section title={t('appearance')}>
        <SegmentedControl
          value={preferences.values.appearance}
          onChange={(appearance) => preferences.update({ appearance })}
          options={[
            { value: 'system', label: t('system') },
            { value: 'light', label: t('light') },
            { value: 'dark', label: t('dark') },
          ]}
        />
      </Section>
    </>
  );
});
