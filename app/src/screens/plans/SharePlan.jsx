import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RoundButton} from '../../components/RoundButton';
import {ShareSheet} from '../../components/ShareSheet';
import {wordPrice, wordStartAtPlace} from '../../utils/wording';

function linkOf(plan) {
  const {title, placeName, pricePyg, restricted, shareUrl} = plan;
  // Never "Tomorrow" or the sender's own time: the message may be read on any day, anywhere.
  const when = wordStartAtPlace(plan);
  const facts = restricted ? [] : [placeName, wordPrice(pricePyg)];
  return {title, text: [title, when, ...facts].join(' · '), url: shareUrl};
}

/** The Share button. Its sheet follows the route's `share`, so that publishing can open it. */
export function SharePlan({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {params} = useRoute();

  return (
    <>
      <RoundButton
        icon="share-social-outline"
        label={t('plans.share')}
        onPress={() => navigation.setParams({share: true})}
      />
      <ShareSheet
        visible={Boolean(params.share)}
        link={linkOf(plan)}
        onClose={() => navigation.setParams({share: undefined})}
      />
    </>
  );
}
