import { colors } from './appModules';

const DIRECTION_COLOURS = [colors.up, colors.down].map(hex => {
  const channels = hex.match(/\w\w/g).map(pair => parseInt(pair, 16));
  return `rgb(${channels.join(', ')})`;
});

const SIGNED_NUMBER = /[+−-]\d/;
const WORD = /\p{L}{2}/u;

/**
 * Finds green and red figures with no other cue. A cue is a word in the figure, a sign in or beside
 * it, or a visible column heading with which the label of its row starts.
 */
export function findColourProblems({ texts }) {
  const hasHeading = ({ groupLabel }) =>
    texts.some(({ text }) => WORD.test(text) && groupLabel.startsWith(`${text} `));
  return texts
    .filter(figure => figure.colors.some(colour => DIRECTION_COLOURS.includes(colour)))
    .filter(({ text }) => /\d/.test(text) && !WORD.test(text))
    .filter(figure => !SIGNED_NUMBER.test(figure.parentText) && !hasHeading(figure))
    .map(({ text }) => `colour alone: ${text}`);
}
