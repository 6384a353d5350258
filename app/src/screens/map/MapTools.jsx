import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RoundButton} from '../../components/RoundButton';
import {space} from '../../theme';

/** The round buttons: a column over the map, and a row over the list, with the switch in one place. */
export function MapTools({isList, onList, onLocate}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.tools, isList && styles.row]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {gap: space.sm},
  row: {flexDirection: 'row-reverse'},
});
