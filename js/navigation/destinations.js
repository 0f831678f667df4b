import {HELP_ANSWER_ID} from '../i18n/faq';

/** Both forms take `{date}` for a new entry on another day, or `{entry}` to edit one. */
export const FORM_ROUTE_BY_METHOD = {pictogram: 'LogChange', diary: 'RateDay'};

export function openHelp(navigation) {
  navigation.navigate('Answer', {answerId: HELP_ANSWER_ID});
}
