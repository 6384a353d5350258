import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {ClosedCommunity} from './ClosedCommunity';
import {CommunityTabs} from './CommunityTabs';
import {canRead} from './permissions';
import {WithCommunity} from './WithCommunity';

export function Community({route}) {
  const {t} = useTranslation();
  return (
    <Page>
      <Header title={t('communities.detail.title')} />
      <WithCommunity id={route.params.id}>
        {community =>
          canRead(community) ? (
            <CommunityTabs key={community.id} community={community} />
          ) : (
            <ClosedCommunity community={community} />
          )
        }
      </WithCommunity>
    </Page>
  );
}
