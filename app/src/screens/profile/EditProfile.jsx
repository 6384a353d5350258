import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useSaveChanges} from '../../hooks/useSave';
import {toast} from '../../services/toasts';
import {useSaveProfileMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';
import {ProfileForm} from './ProfileForm';
import {profileOf, useProfileForm} from './useProfileForm';

export function EditProfile({navigation}) {
  const {t} = useTranslation();
  const [opened] = useState(profileOf(useSelector(selectUser)));
  const [saveProfile] = useSaveProfileMutation();
  const saveChanges = useSaveChanges(opened, saveProfile);
  const form = useProfileForm({
    onSubmit: saveChanges,
    onSaved() {
      toast('success', t('profile.form.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return <ProfileForm form={form} action={t('common.save')} />;
}
