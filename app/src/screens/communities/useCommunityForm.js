import {communitySchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from '../../hooks/useForm';
import {useSaveChanges, useSaveNew} from '../../hooks/useSave';
import {useSaveCommunityMutation} from '../../store/communitiesApi';

/** Creates a community, or edits `saved` when it has an id. */
export function useCommunityForm({id, name, category, description, rules, coverUrl, visibility}) {
  const navigation = useNavigation();
  const [save] = useSaveCommunityMutation();
  const [initialValues] = useState({name, category, description, rules, coverUrl, visibility});
  const saveChanges = useSaveChanges(initialValues, changes => save({id, ...changes}));

  const saveNew = useSaveNew(save, (created, changes) => save({id: created.id, ...changes}));

  return useForm({
    schema: communitySchema,
    initialValues,
    onSubmit: id ? saveChanges : saveNew,
    onSaved: saved => (id ? navigation.goBack() : navigation.replace('Community', {id: saved.id})),
  });
}
