import {communitySchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useSaveChanges} from '../../hooks/useSaveChanges';
import {useSaveCommunityMutation} from '../../store/communitiesApi';

/** Creates a community, or edits `saved` when it has an id. */
export function useCommunityForm({id, name, category, description, rules, coverUrl, visibility}) {
  const navigation = useNavigation();
  const [save] = useSaveCommunityMutation();
  const [initialValues] = useState({name, category, description, rules, coverUrl, visibility});
  const saveChanges = useSaveChanges(initialValues, changes => save({id, ...changes}));

  const form = useForm({
    schema: communitySchema,
    initialValues,
    async onSubmit(values) {
      const result = await (id ? saveChanges(values) : save(values));
      if (result.error) return result;
      if (id) navigation.goBack();
      else navigation.replace('Community', {id: result.data.id});
      return result;
    },
  });
  useDiscardGuard(form);
  return form;
}
