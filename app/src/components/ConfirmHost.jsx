import {createContext, use, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Modal as Overlay} from 'react-native-paper';
import {singleTap} from '../services/singleTap';
import {colors, radius, sizes, space} from '../theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {Halo} from './Halo';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

const ConfirmContext = createContext(null);

/**
 * `await confirm({title, message, action, icon?, stay?, destructive?, warning?, option?})` is false
 * for no. For yes it is `{isTicked}`, which says whether the user ticked the `option`. A question
 * whose component has gone, such as a form that has saved meanwhile, closes with a no.
 */
export function useConfirm() {
  const ask = use(ConfirmContext);
  const mounted = useRef(null);
  useEffect(() => {
    const controller = (mounted.current = new AbortController());
    return () => controller.abort();
  }, []);
  return question => ask(question, mounted.current.signal);
}

export function ConfirmHost({children}) {
  const {t} = useTranslation();
  const [question, setQuestion] = useState(null);
  // Not a percentage: on iOS, Paper puts it inside a view that has no height of its own.
  const maxHeight = useWindowDimensions().height * 0.9;

  const ask = useCallback(
    (asked, signal) =>
      new Promise(resolve => {
        function close(result) {
          setQuestion(shown => (shown?.close === close ? null : shown));
          resolve(result);
        }
        if (signal.aborted) return resolve(false);
        signal.onabort = () => close(false);
        setQuestion({...asked, close});
      }),
    [],
  );

  const answer = isYes => question.close(isYes && {isTicked: Boolean(question.isTicked)});
  const decline = () => answer(false);

  return (
    <ConfirmContext value={ask}>
      {children}
      {question && (
        // The modal keeps the keyboard's and the screen reader's focus inside the dialog.
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={decline}>
          <Overlay
            visible
            overlayAccessibilityLabel={t('common.closeDialog')}
            onDismiss={singleTap(decline)}
            contentContainerStyle={[styles.dialog, {maxHeight}]}>
            <ScrollView contentContainerStyle={styles.content}>
              {question.icon && <Halo icon={question.icon} alarming={question.destructive} />}
              <Text role="heading" variant="heading" align="center">
                {question.title}
              </Text>
              <Text color="muted" align="center">
                {question.message}
              </Text>
              {Boolean(question.warning) && (
                <Banner icon="warning-outline" text={question.warning} />
              )}
            </ScrollView>
            <View style={styles.content}>
              {question.option && (
                <Tap
                  role="checkbox"
                  aria-checked={Boolean(question.isTicked)}
                  onPress={() => setQuestion({...question, isTicked: !question.isTicked})}
                  style={styles.option}>
                  <Icon
                    name={question.isTicked ? 'checkbox' : 'square-outline'}
                    size={24}
                    color="primary"
                  />
                  <Text variant="label" style={styles.optionLabel}>
                    {question.option}
                  </Text>
                </Tap>
              )}
              <Button
                kind={question.destructive ? 'danger' : 'solid'}
                label={question.action}
                onPress={() => answer(true)}
              />
              <Button kind="text" label={question.stay ?? t('common.cancel')} onPress={decline} />
            </View>
          </Overlay>
          <ToastHost />
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    paddingTop: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.white,
  },
  content: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md},
  option: {minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm},
  optionLabel: {flex: 1},
});
