import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RoundButton} from './RoundButton';

export function BackButton(props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
}
