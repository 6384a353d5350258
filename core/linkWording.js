// What a shared link says before sign-in. The server writes it into the page, and the app then draws
// the same words in the same place.
import {formatGuaranies} from './money.js';
import {seatsLeft} from './planRules.js';

const WORDING = {
  en: {
    free: 'Free',
    perPerson: price => `${price} per person`,
    seats: count => (count === 1 ? '1 seat left' : `${count} seats left`),
    unlimited: 'No limit on seats',
    full: 'Full, with a waitlist',
    cancelled: 'This plan was cancelled',
    ended: 'This plan has ended',
    closed: 'This plan is for its members. Sign in to see it, or to ask to join.',
    join: 'Join',
    joinWaitlist: 'Join waitlist',
    open: 'Continue',
    loading: 'Loading…',
    needsScripts: 'Turn on JavaScript to go on.',
  },
  es: {
    free: 'Gratis',
    perPerson: price => `${price} por persona`,
    seats: count => (count === 1 ? 'Queda 1 lugar' : `Quedan ${count} lugares`),
    unlimited: 'Sin límite de lugares',
    full: 'Completo, con lista de espera',
    cancelled: 'Este plan se canceló',
    ended: 'Este plan ya terminó',
    closed: 'Este plan es para sus miembros. Entrá para verlo o para pedir unirte.',
    join: 'Me anoto',
    joinWaitlist: 'Entrar a la lista de espera',
    open: 'Continuar',
    loading: 'Cargando…',
    needsScripts: 'Activá JavaScript para seguir.',
  },
};

function wordSeats(plan, words) {
  const count = seatsLeft(plan);
  if (count === Infinity) return words.unlimited;
  return count ? words.seats(count) : words.full;
}

/** Takes the reply of `GET /links/:slug`. Each of `facts` is an icon's name and its line. */
export function wordLink({communityName, plan}, language) {
  const words = WORDING[language];
  const {loading, needsScripts} = words;
  if (!plan)
    return {
      title: communityName,
      facts: [],
      description: words.closed,
      action: words.open,
      loading,
      needsScripts,
    };

  const isOpen = plan.status === 'published';
  const joining = seatsLeft(plan) ? words.join : words.joinWaitlist;
  return {
    community: communityName,
    title: plan.title,
    facts: [
      ['time-outline', plan.when[language]],
      ['location-outline', plan.placeName],
      [
        'cash-outline',
        plan.pricePyg ? words.perPerson(formatGuaranies(plan.pricePyg)) : words.free,
      ],
      isOpen
        ? ['people-outline', wordSeats(plan, words)]
        : ['close-circle-outline', words[plan.status]],
    ],
    description: plan.description,
    action: isOpen ? joining : words.open,
    loading,
    needsScripts,
  };
}
