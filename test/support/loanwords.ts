/** Words that a language writes as English does. A text made only of these may equal the English. */
export const LOANWORDS = {
  all: 'barline bpm',
};
