import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SettingsRow} from '../../components/SettingsRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';

const SOURCES = {
  geoNames: 'GeoNames · geonames.org',
  towns: 'Countries States Cities Database',
  outline: 'Natural Earth',
  type: 'Inter',
  icons: 'Ionicons',
};

export function CreditsRow() {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('profile.credits.title');

  return (
    <>
      <SettingsRow icon="information-circle-outline" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {Object.entries(SOURCES).map(([key, name]) => (
          <View key={key}>
            <Text variant="link">{name}</Text>
            <Text color="muted">{t(`profile.credits.${key}`)}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
