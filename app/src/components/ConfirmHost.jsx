import {createContext, use, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {colors, radius, sizes, space} from '../theme';
import {Button} from './Button';
import {Halo} from './Halo';
import {Text} from './Text';

const ConfirmContext = createContext(null);

/** `await confirm({title, message, action, icon?, stay?, destructive?})` is the user's answer. */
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
    question.resolve(isYes);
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
          <Dialog visible onDismiss={decline} style={styles.dialog}>
            <View style={styles.content}>
              {question.icon && <Halo icon={question.icon} alarming={question.destructive} />}
              <Text role="heading" variant="heading" align="center">
                {question.title}
              </Text>
              <Text color="muted" align="center" style={styles.message}>
                {question.message}
              </Text>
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
    alignSelf: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.white,
  },
  content: {gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md},
  message: {marginBottom: space.sm},
});
