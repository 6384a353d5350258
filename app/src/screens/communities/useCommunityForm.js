import {communitySchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useSaveCommunityMutation} from '../../store/communitiesApi';

/** Creates a community, or edits `saved` when it has an id. */
export function useCommunityForm({id, name, category, description, rules, coverUrl, visibility}) {
  const navigation = useNavigation();
  const [save] = useSaveCommunityMutation();
  const [initialValues] = useState({name, category, description, rules, coverUrl, visibility});

  // Only what changed is sent, so that another admin's edit to the rest stands.
  const changesIn = values =>
    Object.fromEntries(
      Object.entries(values).filter(([key, value]) => value !== initialValues[key]),
    );

  const form = useForm({
    schema: communitySchema,
    initialValues,
    async onSubmit(values) {
      const result = await save(id ? {id, ...changesIn(values)} : values);
      if (result.data && id) navigation.goBack();
      else if (result.data) navigation.replace('Community', {id: result.data.id});
      return result;
    },
  });
  useDiscardGuard(form);
  return form;
}
