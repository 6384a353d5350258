import {postSchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {useSaveNew} from '../../hooks/useSave';
import {useCreatePostMutation, useDeletePostMutation} from '../../store/postsApi';

export function useComposer(communityId) {
  const navigation = useNavigation();
  const [createPost] = useCreatePostMutation();
  const [imageUrls, setImageUrls] = useState([]);
  const upload = usePhotoUpload(url => setImageUrls(urls => [...urls, url]));
  const [deletePost] = useDeletePostMutation();

  // A post cannot be edited, so one that went out in an earlier wording is replaced.
  const save = useSaveNew(createPost, async (earlier, changes, createAnew) => {
    const deleted = await deletePost(earlier.id);
    return deleted.error ? deleted : createAnew();
  });

  const form = useForm({
    schema: postSchema,
    initialValues: {text: ''},
    onSubmit: ({text}) => save({communityId, text, imageUrls}),
    onSaved: () => navigation.goBack(),
  });
  useDiscardGuard({...form, ...upload, isDirty: form.isDirty || imageUrls.length > 0});

  const detach = url => setImageUrls(urls => urls.filter(other => other !== url));
  return {form, imageUrls, detach, ...upload};
}
