import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Outcome} from '../../components/Outcome';
import {useJoinCommunityMutation} from '../../store/communitiesApi';

/** Stands for what a shared link does not show an outsider of an approval community. */
export function MembersOnlyCard({community: {id, name, myMembership}}) {
  const {t} = useTranslation();
  const [ask, {isLoading}] = useJoinCommunityMutation();
  const isPending = myMembership?.status === 'pending';

  return (
    <Card>
      <Outcome
        icon={isPending ? 'hourglass-outline' : 'lock-closed-outline'}
        title={t('plans.restricted', {name})}
        hint={isPending && t('plans.requested')}
        action={
          !isPending && {label: t('plans.requestToJoin'), busy: isLoading, onPress: () => ask(id)}
        }
      />
    </Card>
  );
}
