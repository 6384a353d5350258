import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RoundButton} from '../../components/RoundButton';

/** The round buttons over the map or the list. PlanFinder lays them out in a column or a row. */
export function MapTools({isList, onList, onLocate}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RoundButton
        kind="floating"
        icon={isList ? 'map-outline' : 'list-outline'}
        label={t(isList ? 'map.showMap' : 'map.showList')}
        onPress={() => onList(!isList)}
      />
      {!isList && (
        <RoundButton
          kind="floating"
          icon="locate-outline"
          label={t('map.locate')}
          onPress={onLocate}
        />
      )}
      <RoundButton
        kind="solid"
        icon="add"
        label={t('map.create')}
        onPress={() => navigation.navigate('PlanForm', {})}
      />
    </>
  );
}
