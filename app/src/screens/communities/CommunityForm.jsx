import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {CommunityFields} from './CommunityFields';
import {WithCommunity} from './WithCommunity';

const BLANK = {
  name: '',
  category: null,
  description: '',
  rules: '',
  coverUrl: null,
  visibility: 'public',
};

export function CommunityForm({route}) {
  const {t} = useTranslation();
  const id = route.params?.id;

  return (
    <Page ground="white">
      <Header title={t(id ? 'communities.form.editTitle' : 'communities.create')} />
      {id ? (
        <WithCommunity fresh id={id}>
          {saved => <CommunityFields saved={saved} />}
        </WithCommunity>
      ) : (
        <CommunityFields saved={BLANK} />
      )}
    </Page>
  );
}
