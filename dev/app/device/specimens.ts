import type { KycPhotoKind } from '@phusa/core';

const INK = '#51606b';
const PLACEHOLDER_FILL = '#b4c0c7';

/** Schematic drawings that resemble no real document and no real person. */
const DRAWINGS: Record<KycPhotoKind, string> = {
  idFront: drawCard(`
    <rect x="36" y="120" width="170" height="230" rx="10" fill="${PLACEHOLDER_FILL}"/>
    <svg x="36" y="120" width="170" height="230" viewBox="100 200 700 950">${drawSilhouette(INK)}</svg>
    <text x="236" y="160" font-size="38" fill="${INK}">000 000 000 000</text>
    ${drawTextLines(236, 200, [390, 300, 350, 220])}`),
  idBack: drawCard(`
    <rect x="36" y="124" width="110" height="86" rx="12" fill="#c9ab5c"/>
    ${drawTextLines(176, 130, [450, 360])}
    ${drawTextLines(36, 260, [608, 608, 608])}`),
  selfie: `
    <rect width="900" height="1200" fill="#39434b"/>
    ${drawSilhouette(PLACEHOLDER_FILL)}
    <text x="450" y="600" font-size="60" font-weight="700" text-anchor="middle" fill="${INK}">SPECIMEN</text>`,
};

/** Returns a portrait SVG, as a data URL, of what the camera would see. */
export function getSpecimenUrl(kind: KycPhotoKind): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 900 1200" font-family="sans-serif">${DRAWINGS[kind]}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function drawCard(content: string): string {
  return `
    <rect width="900" height="1200" fill="#3d3429"/>
    <g transform="translate(110 385)">
      <rect width="680" height="430" rx="28" fill="#dfe7ea"/>
      <text x="340" y="78" font-size="46" font-weight="700" text-anchor="middle" fill="#b3372f">MẪU · SPECIMEN</text>
      ${content}
    </g>`;
}

function drawSilhouette(fill: string): string {
  return `<g fill="${fill}"><ellipse cx="450" cy="580" rx="200" ry="255"/><ellipse cx="450" cy="1200" rx="380" ry="340"/></g>`;
}

function drawTextLines(x: number, firstY: number, widths: number[]): string {
  return widths
    .map(
      (width, index) =>
        `<rect x="${x}" y="${firstY + index * 42}" width="${width}" height="20" rx="10" fill="${PLACEHOLDER_FILL}"/>`,
    )
    .join('');
}
