/** Each page, by its path, with its name in links and in the browser's tab. */
export const PAGES = {
  terms: {es: 'Términos', en: 'Terms'},
  privacy: {es: 'Privacidad', en: 'Privacy'},
  safety: {es: 'Seguridad', en: 'Safety'},
  'delete-account': {es: 'Eliminar la cuenta', en: 'Delete account'},
};

/** `unnamed` stands in a sentence for an operator or a contact that is not set. */
export const WORDING = {
  es: {
    language: 'Español',
    operator: 'Responsable',
    contact: 'Contacto',
    unnamed: 'quien administra este servidor',
    startDeleting: 'Continuar para eliminar mi cuenta',
  },
  en: {
    language: 'English',
    operator: 'Run by',
    contact: 'Contact',
    unnamed: 'whoever runs this server',
    startDeleting: 'Continue to delete my account',
  },
};
