import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { DocumentFields } from '@berthbook/domain/schemas/document';
import sharp from 'sharp';

const COLORS_BY_CATEGORY = { certificate: '#0A1B3D', travel: '#6B1F2A', other: '#24503F' };

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function renderJpeg(width: number, height: number, elements: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">${elements}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}

export function renderSpecimenScan(document: DocumentFields, holderName: string): Promise<Blob> {
  const color = COLORS_BY_CATEGORY[document.category];
  const details = {
    HOLDER: holderName,
    NUMBER: document.number,
    ISSUED: document.issueDate ?? '',
    EXPIRES: document.expiryDate ?? 'Does not expire',
  };
  const detailRows = Object.entries(details).map(
    ([label, value], index) => `
      <text x="90" y="${340 + index * 80}" font-size="24" fill="#555">${label}</text>
      <text x="280" y="${340 + index * 80}" font-size="38">${escapeXml(value)}</text>`,
  );

  return renderJpeg(
    1200,
    850,
    `<rect width="1200" height="850" fill="#FBF8EF"/>
    <rect x="30" y="30" width="1140" height="790" fill="none" stroke="${color}" stroke-width="4"/>
    <rect x="30" y="30" width="1140" height="210" fill="${color}"/>
    <text x="90" y="110" font-size="28" fill="#E6C66B">${escapeXml(document.issuer ?? '')}</text>
    <text x="90" y="185" font-size="52" font-weight="bold" fill="white">${escapeXml(document.title)}</text>
    ${detailRows.join('')}
    <circle cx="980" cy="440" r="100" fill="none" stroke="#C9A227" stroke-width="16" stroke-dasharray="6 4"/>
    <text x="600" y="760" font-size="130" font-weight="bold" text-anchor="middle" fill="#B3261E" opacity="0.35">SPECIMEN</text>`,
  );
}

export function renderTicket(passengerName: string, flightDate: IsoDate): Promise<Blob> {
  const details = { DATE: flightDate, FLIGHT: 'XX 917', BAGGAGE: '40 kg', BOOKING: 'SAMPLE' };
  const detailColumns = Object.entries(details).map(
    ([label, value], index) => `
      <text x="${70 + index * 290}" y="510" font-size="22" fill="#555">${label}</text>
      <text x="${70 + index * 290}" y="560" font-size="36">${value}</text>`,
  );

  return renderJpeg(
    1200,
    620,
    `<rect width="1200" height="620" fill="white"/>
    <rect width="1200" height="130" fill="#0A1B3D"/>
    <text x="70" y="82" font-size="44" font-weight="bold" fill="white">Example Airways</text>
    <text x="1130" y="80" font-size="26" text-anchor="end" fill="#E6C66B">SPECIMEN · NOT VALID FOR TRAVEL</text>
    <text x="70" y="210" font-size="38">${escapeXml(passengerName)}</text>
    <text x="70" y="340" font-size="110" font-weight="bold">MNL</text>
    <text x="70" y="395" font-size="30" fill="#555">Manila 09:40</text>
    <path d="M420 300h400l-30-22m30 22l-30 22" fill="none" stroke="#C9A227" stroke-width="8"/>
    <text x="1130" y="340" font-size="110" font-weight="bold" text-anchor="end">SIN</text>
    <text x="1130" y="395" font-size="30" text-anchor="end" fill="#555">Singapore 13:25</text>
    <path d="M0 445h1200" stroke="#999" stroke-width="3" stroke-dasharray="14 10"/>
    ${detailColumns.join('')}`,
  );
}

export function renderPortrait(): Promise<Blob> {
  return renderJpeg(
    600,
    600,
    `<rect width="600" height="600" fill="#C9D8EA"/>
    <ellipse cx="300" cy="260" rx="140" ry="165" fill="#2A1E1A"/>
    <ellipse cx="300" cy="640" rx="250" ry="220" fill="white"/>
    <path d="M255 350h90v80l-45 60-45-60z" fill="#B57E55"/>
    <ellipse cx="300" cy="275" rx="105" ry="125" fill="#C68E63"/>
    <path d="M125 490l85-45M475 490l-85-45" stroke="#0A1B3D" stroke-width="30"/>`,
  );
}
