import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {toast} from '../../services/toasts';
import {ProfileForm} from './ProfileForm';
import {useProfileForm} from './useProfileForm';

export function EditProfile({navigation}) {
  const {t} = useTranslation();
  const form = useProfileForm({
    onSaved() {
      toast('success', t('profile.form.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return <ProfileForm form={form} action={t('common.save')} />;
}
