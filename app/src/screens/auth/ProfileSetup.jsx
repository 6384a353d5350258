import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {RoundButton} from '../../components/RoundButton';
import {selectWaitingSlug} from '../../store/device';
import {profileDrafted, selectProfileDraft} from '../../store/registration';
import {ProfileForm} from '../profile/ProfileForm';
import {useProfileForm} from '../profile/useProfileForm';
import {useSignOut} from '../profile/useSignOut';

export function ProfileSetup() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasWaitingLink = Boolean(useSelector(selectWaitingSlug));
  const form = useProfileForm({draft: useSelector(selectProfileDraft)});
  const signOut = useSignOut();

  useEffect(() => {
    dispatch(profileDrafted(form.values));
  }, [dispatch, form.values]);

  return (
    <ProfileForm
      form={form}
      action={t(hasWaitingLink ? 'profile.form.saveAndOpen' : 'profile.form.saveAndDiscover')}
      corner={
        <RoundButton icon="log-out-outline" label={t('profile.signOut.action')} onPress={signOut} />
      }
    />
  );
}
