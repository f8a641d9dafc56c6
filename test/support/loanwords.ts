/** Words that a language writes as English does. A text made only of these may equal the English. */
export const LOANWORDS = {
  all: 'barline bpm',
  de: 'backup cowbell digital ghost kits match mix ms name normal pause percussion premium setlist setlists shaker snare sounds start swing sync system tap tempo trainer version',
  es: 'clave digital hat hi kits ms normal premium setlist setlists shaker swing tap tempo',
  fr: 'accent accents double flash kits minutes mode ms normal pause premium setlist setlists shaker subdivision swing tap tempo version',
  it: 'backup clave flash ghost ms premium privacy shaker swing tap tempo trainer',
  nl: 'accent amber ghost half kits match mix ms oscillator premium privacy setlist setlists shaker snare start stop swing tap tempo trainer',
  pl: 'cowbell hat hi ms premium shaker start stop swing tap tempo',
  pt: 'backup clave cowbell digital flash kits ms normal premium setlist setlists swing tap',
  tr: 'cowbell hat hi ms normal premium setlist shaker swing tempo',
};
