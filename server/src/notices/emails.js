// The emails about a community. Those about a plan are in plans/planEmail.js.

/** `wording` gives, for each language, the subject, the text and the link's label. */
const email =
  ({pathOf, isOptional, ...wording}) =>
  ({settings}, {language, communityId, title}) => {
    const [subject, text, label] = wording[language](title ?? 'Local Plans');
    return {
      subject,
      paragraphs: [text],
      link: {label, url: settings.publicUrl + pathOf(communityId)},
      isOptional,
    };
  };

export const NOTICE_EMAILS = {
  approved: email({
    pathOf: id => `/app/communities/${id}`,
    en: name => [
      `You're in: ${name}`,
      'Your request was approved. You can now see and join its plans.',
      'Open the community',
    ],
    es: name => [
      `Ya sos miembro: ${name}`,
      'Aprobaron tu solicitud. Ya podés ver sus planes y anotarte.',
      'Ver la comunidad',
    ],
  }),
  requested: email({
    isOptional: true,
    pathOf: id => `/app/communities/${id}/members`,
    en: name => [
      `A request to join ${name}`,
      'Someone is waiting for an answer. We email you about this at most once a day.',
      'See the requests',
    ],
    es: name => [
      `Una solicitud para unirse a ${name}`,
      'Alguien espera tu respuesta. Te avisamos por correo una vez al día como máximo.',
      'Ver las solicitudes',
    ],
  }),
  reported: email({
    isOptional: true,
    pathOf: id => `/app/moderation/${id ?? ''}`,
    en: name => [
      `A new report in ${name}`,
      'A report is waiting for review. We email you about this at most once a day.',
      'See the reports',
    ],
    es: name => [
      `Un reporte nuevo en ${name}`,
      'Hay un reporte para revisar. Te avisamos por correo una vez al día como máximo.',
      'Ver los reportes',
    ],
  }),
};
