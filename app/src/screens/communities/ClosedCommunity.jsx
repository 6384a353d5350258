import {useTranslation} from 'react-i18next';
import {Outcome} from '../../components/Outcome';
import {Scroll} from '../../components/Scroll';
import {AboutCard} from './AboutCard';
import {isBanned} from './permissions';

/** All that a banned member sees, or an outsider of a community that needs approval. */
export function ClosedCommunity({community}) {
  const {t} = useTranslation();
  const hint = t(`communities.detail.${community.myMembership ? 'pendingHint' : 'closedHint'}`);

  return (
    <Scroll>
      <AboutCard community={community} />
      {isBanned(community) ? (
        <Outcome icon="ban-outline" title={t('refusals.banned')} />
      ) : (
        <Outcome icon="lock-closed-outline" title={t('communities.detail.closed')} hint={hint} />
      )}
    </Scroll>
  );
}
