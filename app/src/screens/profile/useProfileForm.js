import {profileSchema} from '@local-plans/core/schemas/accounts';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useForm} from '../../hooks/useForm';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {useSaveProfileMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';

const valuesOf = ({displayName, interests, homeCity, homeLat, homeLng, photoUrl}) => ({
  displayName: displayName ?? '',
  interests,
  homeCity: homeCity ?? '',
  homeLat,
  homeLng,
  photoUrl,
});

/** `asuncion`, typed in full, is saved as the list spells it. The server adds where it is. */
const spelledCity = ({homeCity, homeLat}) =>
  (homeLat === null && cityNamed(homeCity)?.name) || homeCity;

export function useProfileForm({draft, onSaved}) {
  const user = useSelector(selectUser);
  const [initialValues] = useState(draft ?? valuesOf(user));
  const [saveProfile] = useSaveProfileMutation();
  const photo = usePhotoUpload(url => form.set('photoUrl', url));

  const form = useForm({
    schema: profileSchema,
    initialValues,
    async onSubmit(profile) {
      // The keyboard's Done key must not save ahead of the photo either.
      if (photo.uploading) return;
      const result = await saveProfile({...profile, homeCity: spelledCity(profile)});
      if (result.data) onSaved?.();
      return result;
    },
  });

  function toggleInterest(category) {
    const {interests} = form.values;
    const others = interests.filter(interest => interest !== category);
    form.set('interests', interests.includes(category) ? others : [...others, category]);
  }

  return {...form, photo, toggleInterest};
}
