import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useJoinCommunityMutation} from '../../store/communitiesApi';
import {MembershipBadge} from './MembershipBadge';

/** Joins a community or asks to. Once that is done, it says where the user stands. */
export function MembershipButton({community, onJoin, ...button}) {
  const {t} = useTranslation();
  const [join, {isLoading}] = useJoinCommunityMutation();
  const {id, name, visibility, myMembership} = community;
  if (myMembership) return <MembershipBadge membership={myMembership} />;

  const way = visibility === 'public' ? 'join' : 'request';
  const label = t(`communities.${way}.${button.small ? 'short' : 'long'}`);
  return (
    <Button
      label={label}
      aria-label={button.small ? `${label}: ${name}` : undefined}
      busy={isLoading}
      onPress={() => {
        onJoin?.();
        join(id);
      }}
      {...button}
    />
  );
}
