import {LANGUAGES} from '#core/choices';
import {formatGuaranies} from '#core/money';
import {describeTimes} from '../plans/describeTimes.js';

const LABELS = {
  es: {time: 'Horario', place: 'Lugar', price: 'Precio', free: 'Gratis', open: 'Ver el plan'},
  en: {time: 'Time', place: 'Place', price: 'Price', free: 'Free', open: 'Open the plan'},
};

function describePlan(plan, language) {
  const {time, place, price, free} = LABELS[language];
  const when = `${time}: ${describeTimes(plan, language)}`;
  // A plan that a moderator removed has no place left to name.
  if (!plan.placeName) return [when];
  const amount = plan.pricePyg ? formatGuaranies(plan.pricePyg) : free;
  return [when, `${place}: ${plan.placeName}`, `${price}: ${amount}`];
}

const listChanges = (changes, language) =>
  new Intl.ListFormat(language).format(
    changes.map(change => LABELS[language][change].toLowerCase()),
  );

/** `openings` gives, for each language, the subject and the first paragraph. */
function planEmail(openings) {
  const inLanguage = language => plan => {
    const [subject, opening] = openings[language](plan);
    return {
      subject,
      paragraphs: [opening, ...describePlan(plan, language)],
      link: {label: LABELS[language].open, url: plan.url},
    };
  };
  return Object.fromEntries(LANGUAGES.map(language => [language, inLanguage(language)]));
}

export const NOTICE_EMAILS = {
  plan_promoted: planEmail({
    es: ({title}) => [
      `Ya tenés lugar: ${title}`,
      'Se liberó un lugar y ahora es tuyo. Si ya no podés ir, salí del plan para que lo aproveche otra persona.',
    ],
    en: ({title}) => [
      `You're going: ${title}`,
      "A place opened up and it's yours. If you can no longer go, leave the plan so that someone else can have it.",
    ],
  }),
  plan_cancelled: planEmail({
    es: ({title}) => [`Se canceló: ${title}`, 'Se canceló un plan en el que te anotaste.'],
    en: ({title}) => [`Cancelled: ${title}`, 'A plan that you signed up for was cancelled.'],
  }),
  plan_changed: planEmail({
    es: ({title, changes}) => [
      `Hay cambios: ${title}`,
      `Un plan en el que te anotaste cambió de ${listChanges(changes, 'es')}. Así queda ahora:`,
    ],
    en: ({title, changes}) => [
      `Changed: ${title}`,
      `A plan that you signed up for has a new ${listChanges(changes, 'en')}. It now stands like this:`,
    ],
  }),
};
