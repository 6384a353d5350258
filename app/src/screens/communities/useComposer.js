import {postSchema} from '@local-plans/core/schemas/communities';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {useCreatePostMutation} from '../../store/postsApi';
import {newClientId} from '../../utils/newClientId';

export function useComposer(communityId) {
  const navigation = useNavigation();
  const [createPost] = useCreatePostMutation();
  const [imageUrls, setImageUrls] = useState([]);
  const upload = usePhotoUpload(url => setImageUrls(urls => [...urls, url]));
  const clientIds = useRef({});

  const form = useForm({
    schema: postSchema,
    initialValues: {text: ''},
    async onSubmit({text}) {
      // Under an earlier try's id, an edited post would be answered with the unedited one.
      const clientId = (clientIds.current[JSON.stringify([text, imageUrls])] ??= newClientId());
      const result = await createPost({communityId, text, imageUrls, clientId});
      if (result.data) navigation.goBack();
      return result;
    },
  });
  useDiscardGuard({...form, isDirty: form.isDirty || imageUrls.length > 0});

  const detach = url => setImageUrls(urls => urls.filter(other => other !== url));
  return {form, imageUrls, detach, ...upload};
}
