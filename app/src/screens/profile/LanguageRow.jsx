import {LANGUAGES} from '@local-plans/core/choices';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {OptionsSheet} from '../../components/OptionsSheet';
import {SettingsRow} from '../../components/SettingsRow';
import {languageChosen} from '../../store/device';
import {syncAccount} from '../../store/syncAccount';

// Each in its own words, so that someone lost in the other language can find theirs.
const NAMES = {es: 'Español', en: 'English'};

export function LanguageRow() {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const [isOpen, setOpen] = useState(false);

  const options = LANGUAGES.map(language => ({
    label: NAMES[language],
    icon: language === i18n.language ? 'radio-button-on' : 'radio-button-off',
    onPress() {
      dispatch(languageChosen(language));
      dispatch(syncAccount());
    },
  }));

  return (
    <>
      <SettingsRow
        icon="language-outline"
        label={t('profile.language')}
        detail={NAMES[i18n.language]}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        visible={isOpen}
        title={t('profile.language')}
        options={options}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
