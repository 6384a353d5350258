import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/ConfirmHost';
import {Text} from '../../components/Text';
import {toast} from '../../services/toasts';
import {useAllowAttendeeMutation, useRemoveAttendeeMutation} from '../../store/plansApi';
import {space} from '../../theme';
import {PersonLink} from '../moderation/PersonLink';
import {wordPosition} from './signUpState';

export function AttendeeRow({
  planId,
  attendee: {user, state, position},
  number,
  isOrganizer,
  isMe,
  canManage,
}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [removeAttendee, removal] = useRemoveAttendeeMutation();
  const [allowAttendee, allowance] = useAllowAttendeeMutation();
  const name = user.displayName;
  const target = {id: planId, userId: user.id};

  async function remove() {
    const isSure = await confirm({
      title: t('plans.people.removeTitle', {name}),
      message: t('plans.people.removeMessage'),
      action: t('plans.people.remove'),
      destructive: true,
    });
    if (isSure) removeAttendee(target);
  }

  async function allow() {
    const {data} = await allowAttendee(target);
    if (data) toast('success', t('plans.people.allowed', {name}));
  }

  const [deed, look] =
    state === 'removed'
      ? ['allow', {onPress: allow, busy: allowance.isLoading}]
      : ['remove', {onPress: remove, busy: removal.isLoading, color: 'error'}];
  const notes = [
    isMe && t('plans.people.you'),
    isOrganizer && t('plans.people.organizer'),
    position && wordPosition(position),
  ].filter(Boolean);

  return (
    <Card style={styles.row}>
      {number && (
        <Text variant="tag" color="muted" align="center" style={styles.number}>
          {number}
        </Text>
      )}
      <PersonLink
        person={user}
        source={{sourceType: 'plan', sourceId: planId}}
        caption={notes.join(' · ') || null}
      />
      {canManage && !isOrganizer && state !== 'left' && (
        <Button
          kind="text"
          small
          label={t(`plans.people.${deed}`)}
          aria-label={t(`plans.people.${deed}Name`, {name})}
          {...look}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {minWidth: 20},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: space.ms,
  },
});
