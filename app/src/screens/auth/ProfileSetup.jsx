import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';

export function ProfileSetup() {
  const {t} = useTranslation();
  return (
    <Page>
      <Header back={false} title={t('common.tabs.Profile')} />
    </Page>
  );
}
