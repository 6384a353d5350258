import {amendAttempt} from './attempts.js';
import {codeOf} from './codes.js';

const CODE_WORDING = {
  en: {
    subject: code => `${code} is your Local Plans code`,
    signup: 'Enter this code in the app to finish signing up.',
    known:
      'This address already has an account. Enter this code in the app to sign in to it. ' +
      'If it has a password, that one stays.',
    signin: 'Enter this code in the app to sign in.',
    reset: 'Enter this code in the app to choose a new password.',
    proof:
      'Enter this code in the app to confirm a new password, a new address or the deletion of your account.',
    address: 'Enter this code in the app to make this the address of your account.',
    rules: 'It works once, within 10 minutes of when you first asked for it. Never share it.',
    stranger: "If you didn't ask for it, ignore this email. Nothing changes without the code.",
  },
  es: {
    subject: code => `${code} es tu código de Local Plans`,
    signup: 'Ingresá este código en la app para terminar de crear tu cuenta.',
    known:
      'Este correo ya tiene una cuenta. Ingresá este código en la app para entrar. ' +
      'Si ya tiene contraseña, sigue siendo la misma.',
    signin: 'Ingresá este código en la app para iniciar sesión.',
    reset: 'Ingresá este código en la app para elegir una contraseña nueva.',
    proof:
      'Ingresá este código en la app para confirmar una contraseña nueva, un correo nuevo o la eliminación de tu cuenta.',
    address: 'Ingresá este código en la app para usar este correo en tu cuenta.',
    rules: 'Sirve una sola vez y vence a los 10 minutos del primer pedido. No lo compartas.',
    stranger: 'Si no lo pediste, ignorá este correo. Sin el código no cambia nada.',
  },
};

function codeEmail(ctx, {attemptId, occasion, language}) {
  const words = CODE_WORDING[language];
  const code = codeOf(ctx, attemptId);
  return {
    subject: words.subject(code),
    code,
    paragraphs: [words[occasion], words.rules, words.stranger],
    onSent: () => amendAttempt(ctx, attemptId, {delivery: 'sent'}),
    onFailed: () => amendAttempt(ctx, attemptId, {delivery: 'failed'}),
  };
}

const passwordChanged = ({settings: {publicUrl: url}}, {language}) =>
  ({
    en: {
      subject: 'Your Local Plans password was changed',
      paragraphs: [
        'Your account has a new password, and your other devices were signed out.',
        "If it wasn't you, open the app now and reset your password with a code sent to this address.",
      ],
      link: {label: 'Open Local Plans', url},
    },
    es: {
      subject: 'Tu contraseña de Local Plans cambió',
      paragraphs: [
        'Tu cuenta tiene una contraseña nueva y cerramos la sesión en tus otros dispositivos.',
        'Si no fuiste vos, abrí la app ahora y restablecé tu contraseña con un código enviado a este correo.',
      ],
      link: {label: 'Abrir Local Plans', url},
    },
  })[language];

const addressChanged = ({settings: {contactEmail, publicUrl}}, {language}) =>
  ({
    en: {
      subject: 'Your Local Plans account has a new address',
      paragraphs: [
        'This address no longer opens your account, and your other devices were signed out.',
        `If it wasn't you, write now to ${contactEmail ?? `whoever runs ${publicUrl}`}`,
      ],
    },
    es: {
      subject: 'Tu cuenta de Local Plans tiene un correo nuevo',
      paragraphs: [
        'Este correo ya no abre tu cuenta y cerramos la sesión en tus otros dispositivos.',
        `Si no fuiste vos, escribí ahora a ${contactEmail ?? `quien administra ${publicUrl}`}`,
      ],
    },
  })[language];

export const ACCOUNT_EMAILS = {
  code: codeEmail,
  password_changed: passwordChanged,
  address_changed: addressChanged,
};
