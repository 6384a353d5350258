import {communitySchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useSaveCommunityMutation} from '../../store/communitiesApi';

/** Creates a community, or edits `saved` when it has an id. */
export function useCommunityForm({id, name, category, description, rules, coverUrl, visibility}) {
  const navigation = useNavigation();
  const [save] = useSaveCommunityMutation();
  const [initialValues] = useState({name, category, description, rules, coverUrl, visibility});
  const sent = useRef({});

  // Only what changed is sent, so that another admin's edit to the rest stands. A save that timed
  // out may have gone through, so its fields go again even if they were typed back.
  function saveChanges(values) {
    const isChanged = ([key, value]) => value !== initialValues[key] || key in sent.current;
    sent.current = Object.fromEntries(Object.entries(values).filter(isChanged));
    return save({id, ...sent.current});
  }

  const form = useForm({
    schema: communitySchema,
    initialValues,
    async onSubmit(values) {
      const result = await (id ? saveChanges(values) : save(values));
      if (result.data && id) navigation.goBack();
      else if (result.data) navigation.replace('Community', {id: result.data.id});
      return result;
    },
  });
  useDiscardGuard(form);
  return form;
}
