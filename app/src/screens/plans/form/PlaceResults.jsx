import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {LoadFailure} from '../../../components/LoadFailure';
import {Outcome} from '../../../components/Outcome';
import {Placeholders} from '../../../components/Placeholders';
import {Tap} from '../../../components/Tap';
import {Text} from '../../../components/Text';
import {wordRefusal} from '../../../services/toasts';
import {usePlacesQuery} from '../../../store/plansApi';
import {space} from '../../../theme';

const SHOWN = 8;
const ROW = 52;

const ICONS = {
  recent: 'time-outline',
  city: 'business-outline',
  neighbourhood: 'map-outline',
  point: 'pin-outline',
};

/** The best matches for `q`, which before any typing are the community's recent places. */
export function PlaceResults({q, communityId, onPick}) {
  const {t} = useTranslation();
  const query = usePlacesQuery({q, communityId: communityId ?? undefined, limit: SHOWN});
  // The last list stays while the next loads, so that typing does not flicker.
  const places = query.error ? undefined : query.data?.items;
  const isBadLink = query.error?.code === 'link_without_point';

  function wordsOf({kind, name, city}) {
    if (kind === 'point') return [t('planForm.pastedPoint'), name];
    return [name, kind === 'recent' ? t('planForm.recentPlace') : city];
  }

  return (
    <View style={styles.results}>
      {isBadLink && (
        <Outcome
          icon="link-outline"
          title={t('planForm.pasteCoordinates')}
          hint={wordRefusal(query.error)}
        />
      )}
      {query.error && !isBadLink && <LoadFailure query={query} />}
      {!query.error && !places && <Placeholders height={ROW} />}
      {places?.length === 0 && (
        <Outcome
          icon="search-outline"
          title={t('planForm.noPlaces')}
          hint={t('planForm.noPlacesHint')}
        />
      )}
      {places?.map(place => {
        const [title, note] = wordsOf(place);
        return (
          <Tap
            key={`${place.name} ${place.lat} ${place.lng}`}
            onPress={() => onPick(place)}
            style={styles.row}>
            <Icon name={ICONS[place.kind] ?? 'location-outline'} color="muted" />
            <View style={styles.words}>
              <Text variant="label">{title}</Text>
              {note && (
                <Text variant="caption" color="muted">
                  {note}
                </Text>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet keeps its height, or the search box would jump about as the list changes.
  results: {minHeight: SHOWN * ROW},
  row: {minHeight: ROW, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
