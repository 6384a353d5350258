import {wordLink} from '@local-plans/core/linkWording';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Awaiting} from '../../components/Awaiting';
import {Button} from '../../components/Button';
import {FactLine} from '../../components/FactLine';
import {LinkedText} from '../../components/LinkedText';
import {Scroll} from '../../components/Scroll';
import {Text} from '../../components/Text';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {useFresh} from '../../hooks/useFresh';
import {isDenial, useLinkPreviewQuery} from '../../store/api';
import {linkKept, planWanted} from '../../store/device';
import {space} from '../../theme';
import {BrandedPage} from './BrandedPage';

/** A shared link before sign-in. In a browser it replaces the server's page: see page.css. */
export function SharedPlan({navigation, route}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomSpace() + space.md;
  const query = useFresh(useLinkPreviewQuery(route.params.slug));
  const preview = query.currentData;

  function startWithoutIt() {
    if (isDenial(query.error)) dispatch(linkKept(null));
    navigation.popTo('Welcome');
  }

  function register() {
    dispatch(planWanted(preview.plan));
    navigation.navigate('CodeSignIn');
  }

  if (!preview) {
    return (
      <BrandedPage>
        <Awaiting query={query} height={56} />
        <View style={[styles.footer, {paddingBottom}]}>
          <Button kind="outline" label={t('auth.toWelcome')} onPress={startWithoutIt} />
        </View>
      </BrandedPage>
    );
  }

  const {community, title, facts, description, action} = wordLink(preview, i18n.language);
  return (
    <BrandedPage>
      <Scroll contentStyle={styles.content}>
        {community && (
          <Text variant="tag" color="muted">
            {community}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        {facts.map(([icon, text]) => (
          <FactLine key={icon} icon={icon} text={text} />
        ))}
        {description !== '' && (
          <LinkedText color="muted" text={description} style={styles.description} />
        )}
      </Scroll>
      <View style={[styles.footer, {paddingBottom}]}>
        <Button label={action} onPress={register} />
      </View>
    </BrandedPage>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.sm, paddingHorizontal: space.lg, paddingTop: 28, paddingBottom: space.md},
  description: {marginTop: space.sm},
  footer: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
