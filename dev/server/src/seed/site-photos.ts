// SVG drawings that stand in for photographs, in the seed data and in the preview's camera.

export const PHOTO_NAMES = ['condenser', 'gauge', 'thermostat', 'doorstep'] as const;
export type PhotoName = (typeof PHOTO_NAMES)[number];

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawBrickWall(brickColor: string, mortarColor: string): string {
  return `
    <pattern id="bricks" width="48" height="32" patternUnits="userSpaceOnUse">
      <rect width="48" height="32" fill="${brickColor}"/>
      <path d="M0 1h48M0 17h48M12 1v16M36 17v16" stroke="${mortarColor}" stroke-width="1.6"/>
    </pattern>
    <rect width="400" height="300" fill="url(#bricks)"/>`;
}

function drawCondenser(): string {
  return `
    ${drawBrickWall('#9a5b45', '#c4a792')}
    <rect y="246" width="400" height="54" fill="#7c7f82"/>
    <path d="M330 200h34V0M330 220h50V0" fill="none" stroke="#26282b" stroke-width="8"/>
    <ellipse cx="200" cy="264" rx="160" ry="10" opacity="0.3"/>
    <path d="M84 244h30v18H84zM280 244h30v18h-30z" fill="#33373b"/>
    <rect x="56" y="66" width="280" height="184" rx="9" fill="#e6e4dc"/>
    <circle cx="154" cy="158" r="76" fill="#23272c"/>
    ${repeatShape(3, (index) => `<path d="M154 158q-34-52 6-68q44 12-6 68" fill="#6a727b" transform="rotate(${index * 120} 154 158)"/>`)}
    ${repeatShape(8, (index) => `<circle cx="154" cy="158" r="${13 + index * 9}" fill="none" stroke="#cfd0ca" stroke-width="1.4"/>`)}
    <circle cx="154" cy="158" r="13" fill="#e6e4dc"/>
    <path d="M252 66v184" stroke="#b9b7ae" stroke-width="2"/>
    <rect x="268" y="86" width="52" height="16" rx="3" fill="#1d5fa8"/>
    ${repeatShape(7, (index) => `<rect x="268" y="${160 + index * 11}" width="52" height="4" rx="2" fill="#a5a49c"/>`)}`;
}

function drawGauge(): string {
  return `
    <rect width="400" height="300" fill="#44525c"/>
    <path d="M46 0v300M356 0v300" stroke="#2f3a42" stroke-width="26"/>
    <path d="M0 252h400" stroke="#b8733a" stroke-width="36"/>
    <path d="M0 243h400" stroke="#e5a66b" stroke-width="6"/>
    <path d="M184 196h32v32h18v48h-68v-48h18z" fill="#c9a444"/>
    <rect x="286" y="214" width="84" height="14" rx="7" fill="#c92f2f"/>
    <rect x="284" y="226" width="30" height="50" rx="4" fill="#c9a444"/>
    <circle cx="200" cy="116" r="86" fill="#f6f5ef" stroke="#b4bcc2" stroke-width="12"/>
    <path d="M168 61a64 64 0 0 1 64 0" fill="none" stroke="#3aa566" stroke-width="8"/>
    ${repeatShape(28, (index) => `<path d="M200 40v${index % 3 ? 5 : 10}" stroke="#222" stroke-width="1.6" transform="rotate(${index * 10 - 135} 200 116)"/>`)}
    <path d="M196 132l4-80l4 80z" fill="#c92f2f" transform="rotate(16 200 116)"/>
    <circle cx="200" cy="116" r="8" fill="#222"/>`;
}

function drawThermostat(): string {
  return `
    <rect width="400" height="300" fill="#d9cfbd"/>
    <path d="M0 0h44v300H0z" fill="#f1ece2"/>
    <circle cx="222" cy="160" r="102" opacity="0.16"/>
    <circle cx="214" cy="148" r="96" fill="#14181d" stroke="#aab1b8" stroke-width="10"/>
    ${repeatShape(46, (index) => `<path d="M214 66v14" stroke="${index < 30 ? '#f08a3c' : '#414952'}" stroke-width="2.4" transform="rotate(${index * 6 - 135} 214 148)"/>`)}
    <path d="M180 124h27l-17 50M220 136a14 14 0 1 1 25 8l-24 30h29" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="214" cy="208" r="5" fill="#4ade80"/>`;
}

function drawDoorstep(): string {
  return `
    ${drawBrickWall('#c9c2b4', '#e6e1d6')}
    <rect x="104" y="-10" width="176" height="252" fill="#1f5a63" stroke="#f4f1ea" stroke-width="14"/>
    <path d="M128 16h54v88h-54zM202 16h54v88h-54zM128 130h54v88h-54zM202 130h54v88h-54z" fill="none" stroke="#16444b" stroke-width="4"/>
    <circle cx="262" cy="117" r="7" fill="#d8b24c"/>
    <rect y="240" width="400" height="60" fill="#8d8a85"/>
    <path d="M112 252h164l18 36H94z" fill="#54402c"/>
    <path d="M196 200h112v76H196z" fill="#c8975b"/>
    <path d="M196 200l16-16h112l-16 16z" fill="#dcb07a"/>
    <path d="M308 200l16-16v74l-16 18z" fill="#a87a43"/>
    <path d="M244 200l16-16h16l-16 16v26h-16z" fill="#ecd9b4"/>
    <rect x="206" y="238" width="42" height="28" fill="#fff"/>
    ${repeatShape(9, (index) => `<rect x="${210 + index * 4}" y="250" width="${1 + (index % 3) * 0.8}" height="12"/>`)}`;
}

const SCENE_RENDERERS: Record<PhotoName, () => string> = {
  condenser: drawCondenser,
  gauge: drawGauge,
  thermostat: drawThermostat,
  doorstep: drawDoorstep,
};

/** Returns an SVG document of 1600 × 1200 px. */
export function drawSitePhoto(name: PhotoName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
    ${SCENE_RENDERERS[name]()}
    <radialGradient id="vignette" cx="0.4" cy="0.35" r="0.85">
      <stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.45"/>
    </radialGradient>
    <rect width="400" height="300" fill="url(#vignette)"/>
  </svg>`;
}
