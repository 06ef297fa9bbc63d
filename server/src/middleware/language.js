import { LANGUAGES } from '../i18n.js';

export function detectLanguage(request, _response, next) {
  request.language = request.acceptsLanguages(LANGUAGES) || 'en';
  next();
}
