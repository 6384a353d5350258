import {citiesMeant} from '@local-plans/core/cities';
import {profileSchema} from '@local-plans/core/schemas/accounts';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useForm} from '../../hooks/useForm';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {selectUser} from '../../store/session';

export const profileOf = ({displayName, interests, homeCity, homeLat, homeLng, photoUrl}) => ({
  displayName: displayName ?? '',
  interests,
  homeCity: homeCity ?? '',
  homeLat,
  homeLng,
  photoUrl,
});

export const homeAt = ({name, lat, lng}) => ({homeCity: name, homeLat: lat, homeLng: lng});

const checkCity = ({homeCity, homeLat}) =>
  homeLat === null && citiesMeant(homeCity).length > 1 && {homeCity: 'unclear_city'};

export function useProfileForm({draft, onSubmit, onSaved, onPhoto}) {
  const user = useSelector(selectUser);
  const [initialValues] = useState(draft ?? profileOf(user));
  const photo = usePhotoUpload(url => {
    form.set('photoUrl', url);
    onPhoto?.(url);
  });

  const form = useForm({
    schema: profileSchema,
    initialValues,
    check: checkCity,
    // The keyboard's Done key must not save ahead of the photo either.
    onSubmit: profile => (photo.uploading ? undefined : onSubmit(profile)),
    onSaved,
  });

  function toggleInterest(category) {
    const {interests} = form.values;
    const others = interests.filter(interest => interest !== category);
    form.set('interests', interests.includes(category) ? others : [...others, category]);
  }

  return {...form, ...photo, toggleInterest};
}
