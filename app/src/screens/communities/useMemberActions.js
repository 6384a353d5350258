import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {
  communityPath,
  useChangeMemberMutation,
  useDeclineRequestMutation,
} from '../../store/communitiesApi';
import {useConfirmDeparture} from '../moderation/useConfirmDeparture';
import {canBan, isOwner} from './permissions';

/** What the user may do about a member: `buttons` for their row, and `options` for its sheet. */
export function useMemberActions(community, member) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const confirmDeparture = useConfirmDeparture();
  const [changeMember, changing] = useChangeMemberMutation();
  const [declineRequest, declining] = useDeclineRequestMutation();
  const {user, role, status} = member;
  const target = {id: community.id, userId: user.id};
  const word = key =>
    t(`communities.members.${key}`, {name: user.displayName, returnObjects: true});
  const apply = changes => changeMember({...target, ...changes});

  const change = (key, changes) => ({label: word(key), onPress: () => apply(changes)});

  async function handOver() {
    if (await confirm({...word('handOver'), destructive: true})) apply({role: 'admin'});
  }

  async function ban() {
    const question = {...word('ban'), option: t('safety.removeContent')};
    const answer = await confirmDeparture(
      `${communityPath(community.id)}/members/${user.id}`,
      question,
    );
    if (answer) apply({status: 'banned', removeContent: answer.isTicked});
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
    canSetRole && {icon: 'key-outline', label: word('handOver').action, onPress: handOver},
    status !== 'banned' &&
      canBan(community, member) && {
        icon: 'ban-outline',
        destructive: true,
        label: word('ban').action,
        onPress: ban,
      },
  ];

  return {buttons, options, isBusy: changing.isLoading || declining.isLoading};
}
