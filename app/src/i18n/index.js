import {LANGUAGES} from '@local-plans/core/choices';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import {declareLanguage} from '../services/page';
import * as areas from './messages';

/** Guaraní speakers get Spanish, Paraguay's other official language. */
export const deviceLanguage = () =>
  ['es', 'gn'].includes(getLocales()[0].languageCode) ? 'es' : 'en';

const messagesIn = language =>
  Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));

i18next.on('languageChanged', declareLanguage);
i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(LANGUAGES.map(code => [code, {translation: messagesIn(code)}])),
  initAsync: false,
  interpolation: {escapeValue: false},
});
