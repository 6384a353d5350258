import {LANGUAGES} from '#core/choices';
import {languageOf} from '../http/languageOf.js';
import {layOut} from './layout.js';
import {readTexts} from './readTexts.js';
import {PAGES} from './wording.js';

const languageAsked = ({query, headers}) =>
  LANGUAGES.includes(query.lang) ? query.lang : languageOf(headers);

/** The pages that need no sign-in, no script and no database. Each is written once, at the start. */
export async function pageRoutes(app, {ctx: {settings}}) {
  const texts = readTexts(settings.pagesDir);
  for (const page of Object.keys(PAGES)) {
    const html = {};
    for (const language of LANGUAGES) {
      html[language] = layOut(settings, {page, language, text: texts[`${page}.${language}.md`]});
    }
    app.get(`/${page}`, {schema: {hide: true}}, (request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .headers({'cache-control': 'no-cache', vary: 'accept-language'})
        .send(html[languageAsked(request)]),
    );
  }
}
