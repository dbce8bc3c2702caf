import { MIN_TAP_SIZE } from './appModules';

/** A glyph box can exceed its line by a fraction of a point. */
const TOLERANCE = 1.5;

/** A reference such as an execution id can be wider than any line. */
const IDENTIFIER = /^\w{20,}$/;

function isInside(box, bounds) {
  return (
    box.left >= bounds.left - TOLERANCE &&
    box.right <= bounds.right + TOLERANCE &&
    box.top >= bounds.top - TOLERANCE &&
    box.bottom <= bounds.bottom + TOLERANCE
  );
}

function isOverlapping(first, second) {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 2 * TOLERANCE
  );
}

function listBoxes({ words }) {
  return words.flatMap(word => word.boxes);
}

function findClippedTexts(texts) {
  return texts
    .filter(text => !listBoxes(text).every(box => isInside(box, text.bounds)))
    .map(({ text }) => `clipped: ${text}`);
}

function findSplitWords(texts) {
  return texts
    .flatMap(text => text.words)
    .filter(({ word }) => !IDENTIFIER.test(word))
    .filter(({ boxes }) => boxes.some(box => box.top > boxes[0].top + TOLERANCE))
    .map(({ word }) => `split across lines: ${word}`);
}

function findOverlappingTexts(texts) {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter(second => second.scrollerIndex === first.scrollerIndex)
      .filter(second =>
        listBoxes(first).some(box => listBoxes(second).some(other => isOverlapping(box, other))),
      )
      .map(second => `overlapping: ${first.text} and ${second.text}`),
  );
}

export function findLayoutProblems({ texts, fields, controls }) {
  return [
    ...findClippedTexts(texts),
    ...findSplitWords(texts),
    ...findOverlappingTexts(texts),
    ...fields
      .filter(field => field.textWidth > field.width + TOLERANCE)
      .map(({ text }) => `clipped in its field: ${text}`),
    ...controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TAP_SIZE)
      .map(({ name, width, height }) => `tap target of ${width}×${height}: ${name}`),
  ];
}
