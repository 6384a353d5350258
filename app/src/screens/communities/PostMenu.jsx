import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {MoreButton} from '../../components/MoreButton';
import {useDeletePostMutation} from '../../store/postsApi';
import {selectUser} from '../../store/session';
import {useSafety} from '../moderation/SafetyHost';

export function PostMenu({post, canRemove}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {report} = useSafety();
  const [deletePost, {isLoading}] = useDeletePostMutation();
  const isMine = useSelector(state => selectUser(state)?.id === post.authorId);
  const question = t(isMine ? 'posts.delete' : 'posts.remove', {returnObjects: true});
  const name = post.author.displayName;

  async function takeDown() {
    if (await confirm({...question, destructive: true})) deletePost(post.id);
  }

  const options = [
    !isMine && {
      label: t('safety.report.action'),
      icon: 'flag-outline',
      onPress: () => report({targetType: 'post', targetId: post.id}),
    },
    (isMine || canRemove) && {
      label: question.action,
      icon: 'trash-outline',
      destructive: true,
      onPress: takeDown,
    },
  ];

  return (
    <MoreButton
      label={t('posts.options', {name})}
      title={t('posts.by', {name})}
      options={options}
      disabled={isLoading}
    />
  );
}
