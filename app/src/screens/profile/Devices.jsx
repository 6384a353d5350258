import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useDevicesInfiniteQuery} from '../../store/accountApi';
import {DeviceCard} from './DeviceCard';

export function Devices() {
  const {t} = useTranslation();
  return (
    <Page>
      <Header title={t('profile.devices.title')} subtitle={t('profile.devices.hint')} />
      <PagedList
        query={useDevicesInfiniteQuery()}
        renderItem={({item}) => <DeviceCard session={item} />}
      />
    </Page>
  );
}
