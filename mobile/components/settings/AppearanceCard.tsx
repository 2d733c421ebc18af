import { FormSection } from '@/components/form/FormSection';
import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetLanguage } from '@/hooks/account/useAccountActions';
import { useSetting } from '@/hooks/useSetting';
import { LANGUAGE_NAMES } from '@/locales/load-translation';
import { THEME_PREFERENCES } from '@/store/settings-store';
import { LANGUAGES, type Language } from '@berthbook/domain/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function AppearanceCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const languageAction = useSetLanguage();
  const [theme, setTheme] = useSetting('theme');
  return (
    <FormSection title={t('settings.appearanceSection')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES}
        getOptionLabel={(language) => LANGUAGE_NAMES[language]}
        value={i18n.language as Language}
        onChange={languageAction.runAction}
      />
      {languageAction.errorMessage ? <Banner severity="error" message={languageAction.errorMessage} /> : null}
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
