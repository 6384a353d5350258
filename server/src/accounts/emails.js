import {codeOf} from './codes.js';

const CODE_WORDING = {
  en: {
    subject: code => `${code} is your Local Plans code`,
    signup: 'Enter this code in the app to finish signing up.',
    known:
      'This address already has an account. Enter this code in the app to sign in to it. ' +
      'Your password stays as it was.',
    signin: 'Enter this code in the app to sign in.',
    reset: 'Enter this code in the app to choose a new password.',
    proof: 'Enter this code in the app to confirm a new password or the deletion of your account.',
    rules: 'It works once, within 10 minutes of when you first asked for it. Never share it.',
    stranger: "If you didn't ask for it, ignore this email. Nothing changes without the code.",
  },
  es: {
    subject: code => `${code} es tu código de Local Plans`,
    signup: 'Ingresá este código en la app para terminar de crear tu cuenta.',
    known:
      'Este correo ya tiene una cuenta. Ingresá este código en la app para entrar. ' +
      'Tu contraseña sigue igual.',
    signin: 'Ingresá este código en la app para iniciar sesión.',
    reset: 'Ingresá este código en la app para elegir una contraseña nueva.',
    proof:
      'Ingresá este código en la app para confirmar una contraseña nueva o la eliminación de tu cuenta.',
    rules: 'Sirve una sola vez y vence a los 10 minutos del primer pedido. No lo compartas.',
    stranger: 'Si no lo pediste, ignorá este correo. Sin el código no cambia nada.',
  },
};

const codeEmail =
  words =>
  ({attemptId, occasion}, ctx) => {
    const code = codeOf(ctx, attemptId);
    const paragraphs = [words[occasion], words.rules, words.stranger];
    return {subject: words.subject(code), code, paragraphs};
  };

export const ACCOUNT_EMAILS = {
  code: {en: codeEmail(CODE_WORDING.en), es: codeEmail(CODE_WORDING.es)},

  password_changed: {
    en: (_, {settings}) => ({
      subject: 'Your Local Plans password was changed',
      paragraphs: [
        'Your account has a new password, and your other devices were signed out.',
        "If it wasn't you, open the app now and reset your password with a code sent to this address.",
      ],
      link: {label: 'Open Local Plans', url: settings.publicUrl},
    }),
    es: (_, {settings}) => ({
      subject: 'Tu contraseña de Local Plans cambió',
      paragraphs: [
        'Tu cuenta tiene una contraseña nueva y cerramos la sesión en tus otros dispositivos.',
        'Si no fuiste vos, abrí la app ahora y restablecé tu contraseña con un código enviado a este correo.',
      ],
      link: {label: 'Abrir Local Plans', url: settings.publicUrl},
    }),
  },
};
