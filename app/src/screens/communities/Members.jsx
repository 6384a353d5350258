import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {MemberList} from './MemberList';
import {WithCommunity} from './WithCommunity';

export function Members({route}) {
  const {t} = useTranslation();
  const {id, status} = route.params;
  return (
    <Page>
      <Header title={t('communities.members.title')} />
      <WithCommunity id={id}>
        {community => <MemberList community={community} initialStatus={status} />}
      </WithCommunity>
    </Page>
  );
}
