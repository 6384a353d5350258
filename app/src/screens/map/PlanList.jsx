import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {space} from '../../theme';
import {PlanRow} from '../plans/PlanRow';
import {FreshnessNote} from './FreshnessNote';

const drawRow = ({item}) => <PlanRow plan={item} />;

/** The map's plans, soonest first. `tools` end the heading's row, and `empty` stands for no rows. */
export function PlanList({found, tools, empty}) {
  const {t} = useTranslation();
  const paddingBottom = useBottomSpace() + space.lg;
  const count = found.plans.length;

  return (
    <>
      <View style={styles.top}>
        <Text role="heading" variant="header" style={styles.title}>
          {count ? t(found.hasMore ? 'map.morePlans' : 'map.plans', {count}) : t('map.listTitle')}
        </Text>
        {tools}
      </View>
      <FlatList
        data={found.plans}
        renderItem={drawRow}
        initialNumToRender={7}
        windowSize={5}
        ListHeaderComponent={<FreshnessNote found={found} />}
        ListHeaderComponentStyle={styles.notes}
        ListEmptyComponent={empty}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.ms,
    paddingBottom: space.sm,
  },
  title: {flex: 1},
  notes: {gap: space.sm},
  content: {gap: space.ms, paddingHorizontal: space.ms},
});
