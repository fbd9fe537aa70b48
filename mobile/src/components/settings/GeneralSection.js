import { LANGUAGES, THEMES } from '@roomchoir/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Card, RadioList, RenameDialog, Row, Section, SegmentedControl, Sheet } from '../ui';
import { ControlRow } from './ControlRow';

/** Not translated, so that users find their language whichever one is active. */
const LANGUAGE_NAMES = { en: 'English', nl: 'Nederlands', de: 'Deutsch', fr: 'Français' };
const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function GeneralSection() {
  const { t } = useTranslation('settings');
  const runCommand = useRunCommand();
  const deviceName = useDeviceStore('identity', (identity) => identity.name);
  const { language, theme } = useDeviceStore('settings');
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  async function selectLanguage(selectedLanguage) {
    const { isOk } = await runCommand('updateSettings', { language: selectedLanguage });
    if (isOk) closeDialog();
  }

  return (
    <Section title={t('general')}>
      <Card isList>
        <Row icon="pricetag-outline" label={t('name.label')} value={deviceName} onPress={() => setOpenDialog('name')} />
        <Row
          icon="language-outline"
          label={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenDialog('language')}
        />
        <ControlRow icon="contrast-outline" label={t('theme.label')}>
          <SegmentedControl
            label={t('theme.label')}
            options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={(value) => runCommand('updateSettings', { theme: value })}
          />
        </ControlRow>
      </Card>
      {openDialog === 'name' && (
        <RenameDialog
          title={t('name.title')}
          label={t('name.label')}
          hint={t('name.hint')}
          initialName={deviceName}
          onSubmit={(name) => runCommand('renameSelf', name)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'language' && (
        <Sheet title={t('language')} onClose={closeDialog}>
          <RadioList label={t('language')} options={LANGUAGE_OPTIONS} value={language} onChange={selectLanguage} />
        </Sheet>
      )}
    </Section>
  );
}
