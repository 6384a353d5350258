// For each piece of news: how its subject starts, and its first paragraph.
import {formatGuaranies} from '#core/money';
import {canRead} from '../communities/access.js';
import {describeTimes} from './describeTimes.js';
import {shareUrlOf, SIGNED_UP} from './records.js';

const EN = {
  time: 'Time',
  place: 'Place',
  price: 'Price',
  free: 'Free',
  open: 'Open the plan',
  going: ({goingCount, capacity}) => `Going: ${goingCount}${capacity ? ` of ${capacity}` : ''}`,
  hasChanged: terms => `It has a new ${terms}, and now stands like this:`,
  news: {
    seated: [
      "You're going",
      'Your seat is confirmed, and the entry for your calendar is attached. If you can no longer go, leave the plan so that someone else can.',
    ],
    published: [
      'Published',
      'Your plan is published, and the entry for your calendar is attached. Share the link below so that people can sign up.',
    ],
    promoted: [
      "You're going",
      "A seat opened up and it's yours. If you can no longer go, leave the plan so that someone else can have it.",
    ],
    changed: ['Changed', 'A plan that you signed up for has changed.'],
    own_change: ['Updated', 'This brings the entry in your calendar up to date with your change.'],
    cancelled: ['Cancelled', 'A plan that you signed up for was cancelled.'],
    removed: ["You're no longer in", 'You were removed from a plan that you had signed up for.'],
    withdrawn: ['Off your calendar', 'This takes the plan off your calendar.'],
    reminder: [
      'Starting soon',
      'Your plan starts soon. If you can no longer go, leave it so that someone else can.',
    ],
    repeated: [
      "It's on again",
      'A plan that you signed up for is happening again. Open it to take a seat.',
    ],
    left: [
      'Someone dropped out',
      'A seat in your plan is empty, and nobody is waiting for it. Open the plan to see who left, or to share it.',
    ],
  },
};

const ES = {
  time: 'Horario',
  place: 'Lugar',
  price: 'Precio',
  free: 'Gratis',
  open: 'Ver el plan',
  going: ({goingCount, capacity}) => `Anotados: ${goingCount}${capacity ? ` de ${capacity}` : ''}`,
  hasChanged: terms => `Cambió de ${terms}. Así queda ahora:`,
  news: {
    seated: [
      'Te anotaste',
      'Tu lugar está confirmado y va adjunto el evento para tu calendario. Si ya no podés ir, salí del plan para que vaya otra persona.',
    ],
    published: [
      'Publicaste',
      'Tu plan está publicado y va adjunto el evento para tu calendario. Compartí el enlace de abajo para que la gente se anote.',
    ],
    promoted: [
      'Ya tenés lugar',
      'Se liberó un lugar y ahora es tuyo. Si ya no podés ir, salí del plan para que lo aproveche otra persona.',
    ],
    changed: ['Hay cambios', 'Hay cambios en un plan en el que te anotaste.'],
    own_change: [
      'Actualizaste',
      'Con este correo, el evento de tu calendario queda al día con tu cambio.',
    ],
    cancelled: ['Se canceló', 'Se canceló un plan en el que te anotaste.'],
    removed: ['Ya no estás en el plan', 'Te sacaron de un plan en el que te habías anotado.'],
    withdrawn: ['Fuera de tu calendario', 'Con este correo, el plan sale de tu calendario.'],
    reminder: [
      'Falta poco',
      'Tu plan empieza pronto. Si ya no podés ir, salí del plan para que vaya otra persona.',
    ],
    repeated: [
      'Se repite',
      'Vuelve un plan en el que te habías anotado. Abrilo para anotarte de nuevo.',
    ],
    left: [
      'Alguien se bajó',
      'Quedó un lugar libre en tu plan y no hay nadie en espera. Abrí el plan para ver quién se bajó o para compartirlo.',
    ],
  },
};

/** `plan` is a row of `selectDetails` for the reader. */
export function wordPlanEmail(settings, plan, {news, reasons, language, userId}) {
  const words = {en: EN, es: ES}[language];
  const [heading, opening] =
    words.news[news === 'seated' && plan.organizerId === userId ? 'published' : news];
  const isStillIn = plan.status === 'published' && SIGNED_UP.includes(plan.myState);
  const changed = ['time', 'place', 'price'].filter(term => isStillIn && reasons.has(term));
  const terms = new Intl.ListFormat(language).format(
    changed.map(term => words[term].toLowerCase()),
  );
  // A removed plan has no place left to name, and someone who was banned may not learn of a new one.
  const facts = plan.placeName &&
    canRead(plan) && [
      `${words.place}: ${plan.placeName}`,
      `${words.price}: ${plan.pricePyg ? formatGuaranies(plan.pricePyg) : words.free}`,
      ['reminder', 'left'].includes(news) && words.going(plan),
    ];
  return {
    subject: `${heading}: ${plan.title}`,
    paragraphs: [
      opening,
      terms && words.hasChanged(terms),
      `${words.time}: ${describeTimes(plan, language)}`,
      facts,
    ]
      .flat()
      .filter(Boolean),
    link: {label: words.open, url: shareUrlOf(settings, plan)},
  };
}
