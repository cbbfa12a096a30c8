import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/pt';
import 'moment/locale/sw';

import type { LanguageCode } from '@/src/data/languages';

// Neither moment nor Intl has Haitian Creole.
moment.defineLocale('ht', {
  months: 'janvye fevriye mas avril me jen jiyè out septanm oktòb novanm desanm'.split(' '),
  monthsShort: 'jan fev mas avr me jen jiy out sep okt nov des'.split(' '),
  weekdays: 'dimanch lendi madi mèkredi jedi vandredi samdi'.split(' '),
  weekdaysShort: 'dim len mad mèk jed van sam'.split(' '),
  weekdaysMin: 'di le ma mè je va sa'.split(' '),
  longDateFormat: {
    LT: 'HH:mm',
    LTS: 'HH:mm:ss',
    L: 'DD/MM/YYYY',
    LL: 'D MMMM YYYY',
    LLL: 'D MMMM YYYY HH:mm',
    LLLL: 'dddd D MMMM YYYY HH:mm',
  },
  week: { dow: 1, doy: 4 },
});

// Defining a locale also selects it. The global locale stays English, for machine-readable dates.
moment.locale('en');

/** Returns `date` in the device's time zone, with the names and formats of `language`. */
export function localizeDate(date: moment.MomentInput, language: LanguageCode): moment.Moment {
  return moment(date).locale(language);
}
