import { FormSection } from '@/components/form/FormSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/useSetting';
import { THEME_PREFERENCES } from '@/store/settings-store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  return (
    <FormSection title={t('settings.appearanceSection')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES}
        getOptionLabel={(option) => t(`settings.themes.${option}`)}
        value={theme}
        onChange={setTheme}
      />
    </FormSection>
  );
}
