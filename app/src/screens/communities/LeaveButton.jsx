import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmHost';
import {communityPath, useLeaveCommunityMutation} from '../../store/communitiesApi';
import {selectUser} from '../../store/session';
import {useConfirmDeparture} from '../moderation/useConfirmDeparture';
import {wayOut} from './permissions';

/** Leaves, or withdraws a request, after saying what that will do. */
export function LeaveButton({community, style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDeparture = useConfirmDeparture();
  const myId = useSelector(selectUser)?.id;
  const [leave, {isLoading}] = useLeaveCommunityMutation();
  const {id, name, visibility} = community;
  const way = wayOut(community);
  const word = part => t(`communities.leaving.${way}.${part}`, {name, context: visibility});

  async function ask() {
    const question = {title: word('title'), message: word('message'), action: word('action')};
    const isSure = ['leave', 'archive'].includes(way)
      ? confirmDeparture(`${communityPath(id)}/members/${myId}`, question)
      : confirm({...question, destructive: way === 'withdraw'});
    if (!(await isSure)) return;
    if (way === 'handOver') return navigation.navigate('Members', {id, status: 'active'});
    const {data} = await leave(id);
    if (data?.archived) navigation.goBack();
  }

  return (
    <Button kind="outline" label={word('label')} busy={isLoading} onPress={ask} style={style} />
  );
}
