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

// A city and its point are one choice, so a change to any part sends all of it.
const groupHome = ({homeCity, homeLat, homeLng, ...rest}) => ({
  ...rest,
  home: {homeCity, homeLat, homeLng},
});

export function EditProfile({navigation}) {
  const {t} = useTranslation();
  const [opened] = useState(groupHome(profileOf(useSelector(selectUser))));
  const [saveProfile] = useSaveProfileMutation();
  const saveChanges = useSaveChanges(opened, ({home, ...rest}) => saveProfile({...rest, ...home}));
  const form = useProfileForm({
    onSubmit: profile => saveChanges(groupHome(profile)),
    onSaved() {
      toast('success', t('profile.form.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return <ProfileForm form={form} action={t('common.save')} />;
}
