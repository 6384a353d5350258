import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';

const LOOKS = {
  member: {tone: 'success', icon: 'checkmark'},
  moderator: {tone: 'info'},
  admin: {tone: 'info'},
  pending: {tone: 'warning'},
  banned: {tone: 'error'},
};

export function MembershipBadge({membership: {role, status}}) {
  const {t} = useTranslation();
  const state = status === 'active' ? role : status;
  return <Badge label={t(`communities.membership.${state}`)} {...LOOKS[state]} />;
}
