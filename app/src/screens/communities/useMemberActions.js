import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {useChangeMemberMutation, useDeclineRequestMutation} from '../../store/communitiesApi';
import {canBan, isOwner} from './standing';

/** What the user may do about a member: `buttons` for their row, and `options` for its sheet. */
export function useMemberActions(community, member) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [changeMember, changing] = useChangeMemberMutation();
  const [declineRequest, declining] = useDeclineRequestMutation();
  const {user, role, status} = member;
  const target = {id: community.id, userId: user.id};
  const word = key =>
    t(`communities.members.${key}`, {name: user.displayName, returnObjects: true});
  const apply = changes => changeMember({...target, ...changes});

  const change = (key, changes) => ({label: word(key), onPress: () => apply(changes)});

  function changeIfSure(key, changes) {
    const question = word(key);
    async function onPress() {
      if (await confirm({...question, destructive: true})) apply(changes);
    }
    return {label: question.action, onPress};
  }

  const letIn = {status: 'active', seenStatus: status};
  const buttons = {
    active: [],
    pending: [
      {kind: 'outline', label: word('decline'), onPress: () => declineRequest(target)},
      change('approve', letIn),
    ],
    banned: [{kind: 'outline', ...change('unban', letIn)}],
  }[status];

  const canSetRole = isOwner(community) && status === 'active' && role !== 'admin';
  const options = [
    canSetRole &&
      role === 'member' && {
        icon: 'shield-checkmark-outline',
        ...change('promote', {role: 'moderator'}),
      },
    canSetRole &&
      role === 'moderator' && {icon: 'shield-outline', ...change('demote', {role: 'member'})},
    canSetRole && {icon: 'key-outline', ...changeIfSure('handOver', {role: 'admin'})},
    status !== 'banned' &&
      canBan(community, member) && {
        icon: 'ban-outline',
        destructive: true,
        ...changeIfSure('ban', {status: 'banned'}),
      },
  ];

  return {buttons, options, isBusy: changing.isLoading || declining.isLoading};
}
