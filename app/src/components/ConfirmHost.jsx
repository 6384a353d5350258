import {createContext, use, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {singleTap} from '../services/singleTap';
import {colors, radius, sizes, space} from '../theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {Halo} from './Halo';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

const ConfirmContext = createContext(null);

/**
 * `await confirm({title, message, action, icon?, stay?, destructive?, warning?, option?})` is false
 * for no. For yes it is `{isTicked}`, which says whether the user ticked the `option`.
 */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmHost({children}) {
  const {t} = useTranslation();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback(
    asked => new Promise(resolve => setQuestion({...asked, resolve})),
    [],
  );

  function answer(isYes) {
    setQuestion(null);
    question.resolve(isYes && {isTicked: Boolean(question.isTicked)});
  }
  const decline = () => answer(false);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        // The modal keeps the keyboard's and the screen reader's focus inside the dialog.
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={decline}>
          <Dialog visible onDismiss={singleTap(decline)} style={styles.dialog}>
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
          </Dialog>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.white,
  },
  content: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md},
  option: {minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm},
  optionLabel: {flex: 1},
});
