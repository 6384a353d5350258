import {Refusal} from '#core/refusals';
import {languageOf} from '../http/languageOf.js';
import {userOfUnsubscribeToken} from '../mail/unsubscribeLinks.js';
import {updateUser} from '../users/records.js';
import {wholePage} from './layout.js';

const WORDING = {
  en: {
    ask: 'Stop the emails that are not essential?',
    action: 'Stop them',
    done: 'Those emails are off',
    hint: "We'll still email you codes, and changes to plans that you signed up for. You can turn the rest back on in Profile.",
  },
  es: {
    ask: '¿Dejar de recibir los correos que no son esenciales?',
    action: 'Dejar de recibirlos',
    done: 'Ya no vas a recibir esos correos',
    hint: 'Te seguimos enviando los códigos y los cambios en los planes en los que te anotaste. Podés volver a activar el resto en Perfil.',
  },
};

const sendPage = (reply, language, title, more = '') =>
  reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      wholePage({
        language,
        title,
        main: `<h1>${title}</h1><p>${WORDING[language].hint}</p>${more}`,
      }),
    );

/** The link in an email, and the request that a mail app sends for it under RFC 8058. */
export async function unsubscribeRoutes(app, {ctx}) {
  const options = {schema: {hide: true}};
  app.addContentTypeParser('*', {parseAs: 'buffer'}, async () => null);

  function userIdOf({params}) {
    const userId = userOfUnsubscribeToken(ctx, params.token);
    if (!userId) throw new Refusal('not_found');
    return userId;
  }

  // Mail scanners open links too, so opening changes nothing. In a browser a script sends the form.
  app.get('/unsubscribe/:token', options, (request, reply) => {
    userIdOf(request);
    const language = languageOf(request.headers);
    const {ask, action} = WORDING[language];
    const form = `<form method="post" class="action"><button>${action}</button></form>`;
    return sendPage(reply, language, ask, `${form}<script src="/send-form.js"></script>`);
  });

  app.post('/unsubscribe/:token', options, async (request, reply) => {
    await updateUser(ctx, userIdOf(request), {planEmails: 0});
    const language = languageOf(request.headers);
    return sendPage(reply, language, WORDING[language].done);
  });
}
