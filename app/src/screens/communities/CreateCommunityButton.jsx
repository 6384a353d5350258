import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RoundButton} from '../../components/RoundButton';

export function CreateCommunityButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="add"
      label={t('communities.create')}
      onPress={() => navigation.navigate('CommunityForm')}
    />
  );
}
