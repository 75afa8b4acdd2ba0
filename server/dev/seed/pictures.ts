import sharp from "sharp";
import { encodePhoto, type EncodedPhoto } from "../../src/modules/photos/encoding.ts";

const SVG_LOADER = { operation: ["VipsForeignLoadSvgBuffer"] };

/** SVG elements on a canvas of 400 by 300 units. */
export interface Drawing {
  body: string;
  damage: string;
  /** The centre of `damage`. */
  focus: [x: number, y: number];
}

function drawDial(x: number, color: string): string {
  return `<g transform="translate(${x} 110)">
    <rect x="-8" y="40" width="16" height="34" fill="#B08A3C"/>
    <circle r="52" fill="${color}"/><circle r="42" fill="#FAFAF7"/>
    <circle r="34" fill="none" stroke="#333" stroke-width="7" stroke-dasharray="1.5 7.4" stroke-linecap="butt"/>
    <path d="M0 0L-20 -22" stroke="#222" stroke-width="3"/><circle r="5" fill="#222"/></g>`;
}

export const GAUGE_SET: Drawing = {
  body: `<g fill="none" stroke-width="11">
    <path d="M160 200C160 260 90 240 80 310" stroke="#2563C9"/>
    <path d="M200 200V310" stroke="#E8B923"/>
    <path d="M240 200C240 260 310 240 320 310" stroke="#D23B32"/></g>
    ${drawDial(143, "#2563C9")}${drawDial(257, "#D23B32")}
    <rect x="112" y="174" width="176" height="36" rx="6" fill="#C9A24D"/>
    <rect x="90" y="168" width="24" height="48" rx="7" fill="#2563C9"/>
    <rect x="286" y="168" width="24" height="48" rx="7" fill="#D23B32"/>`,
  damage: `<path d="M268 98L250 82 246 70M268 98L286 82M268 98L284 112 298 114M268 98L262 126 268 150M268 98L240 112 218 120M257 88L277 90 277 106 265 112 254 105Z" fill="none" stroke="#5B6470" stroke-width="1.4"/>`,
  focus: [257, 110],
};

export const LADDER: Drawing = {
  body: `<path d="M176 78H224M170 124H230M163 170H237M156 216H244" stroke="#8D949C" stroke-width="12"/>
    <path d="M180 36L146 264M220 36L254 264" stroke="#EE7A1E" stroke-width="14"/>
    <rect x="164" y="24" width="72" height="20" rx="5" fill="#2B2F36"/>
    <path d="M138 268H154M246 268H262" stroke="#2B2F36" stroke-width="12"/>`,
  damage: `<path d="M249 184L242 191 247 196 241 203 246 208" fill="none" stroke="#40200A" stroke-width="2.4"/>`,
  focus: [236, 196],
};

export const MULTIMETER: Drawing = {
  body: `<rect x="134" y="26" width="132" height="236" rx="26" fill="#F2B705"/>
    <rect x="146" y="38" width="108" height="212" rx="16" fill="#30343B"/>
    <rect x="158" y="54" width="84" height="52" rx="5" fill="#BFCDB0"/>
    <path d="M174 66V94M186 66H200V80H186V94H200M212 66H226V94H212Z" fill="none" stroke="#232A20" stroke-width="4"/>
    <circle cx="200" cy="162" r="38" fill="none" stroke="#DDD" stroke-width="3" stroke-dasharray="1 18.9"/>
    <circle cx="200" cy="162" r="29" fill="#17191D"/>
    <path d="M186 178L214 146" stroke="#6C727C" stroke-width="10"/>
    <g fill="none" stroke-width="10"><path d="M178 226C178 290 110 260 90 310" stroke="#111"/>
    <path d="M222 226C222 290 290 260 310 310" stroke="#D23B32"/></g>`,
  damage: `<path d="M216 76L196 54M216 76L242 62M216 76L232 106M216 76L188 90 168 106M216 76L158 68" fill="none" stroke="#FFF" stroke-width="1.4"/>`,
  focus: [200, 82],
};

async function renderPicture(elements: string, viewBox = "0 0 400 300"): Promise<EncodedPhoto> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">
    <radialGradient id="bench" r="0.75"><stop stop-color="#EFE9DF"/><stop offset="1" stop-color="#CBC2B4"/></radialGradient>
    <rect width="400" height="300" fill="url(#bench)"/>${elements}</svg>`;

  // The server blocks the SVG loader for the whole process.
  sharp.unblock(SVG_LOADER);
  const file = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  sharp.block(SVG_LOADER);
  return encodePhoto(file);
}

export function renderAssetPicture({ body }: Drawing): Promise<EncodedPhoto> {
  return renderPicture(body);
}

/** Returns a close-up of the damage, then the whole asset. */
export async function renderDamagePictures(drawing: Drawing): Promise<EncodedPhoto[]> {
  const [x, y] = drawing.focus;
  const elements = drawing.body + drawing.damage;
  return [
    await renderPicture(elements, `${x - 80} ${y - 60} 160 120`),
    await renderPicture(elements),
  ];
}
