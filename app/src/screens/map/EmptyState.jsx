import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LoadFailure} from '../../components/LoadFailure';
import {Outcome} from '../../components/Outcome';
import {Text} from '../../components/Text';
import {discoverParams} from '../../navigation/links';
import {radius, shadows, sizes, space} from '../../theme';

/** Says why there are no plans to see, and offers the way out. `isShort` leaves out the icon. */
export function EmptyState({state: {kind, query}, isShort, onClearFilter, onShowNearest}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const discover = () => navigation.navigate('Tabs', discoverParams());
  const words = part => t(`map.empty.${kind}.${part}`);

  if (kind === 'loading') {
    return (
      <Card role="status" style={[styles.pill, styles.loading]}>
        <ActivityIndicator aria-hidden size={16} />
        <Text variant="chip">{t('map.loading')}</Text>
      </Card>
    );
  }

  if (kind === 'noneHere') {
    return (
      <Card role="status" style={styles.pill}>
        <Text variant="tag" style={styles.words}>
          {words('title')}
        </Text>
        <Button small pill label={words('action')} onPress={onShowNearest} />
      </Card>
    );
  }

  if (kind === 'failed') {
    return (
      <Card role="status" style={styles.card}>
        <LoadFailure query={query} />
      </Card>
    );
  }

  const [icon, onPress] = {
    noCommunities: ['people-outline', discover],
    onlyPending: ['hourglass-outline', discover],
    noPlans: ['calendar-outline', () => navigation.navigate('PlanForm', {})],
    noneMatch: ['options-outline', onClearFilter],
  }[kind];
  return (
    <Card role="status" style={styles.card}>
      <Outcome
        icon={isShort ? null : icon}
        title={words('title')}
        hint={words('hint')}
        action={{label: words('action'), onPress}}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, boxShadow: shadows.floating},
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
  loading: {minHeight: sizes.touch, paddingRight: space.md},
  words: {flexShrink: 1},
});
