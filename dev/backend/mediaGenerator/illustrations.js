import sharp from "sharp";
import { createSeededRandom } from "../seed/seededRandom.js";
import { PALETTES } from "./palettes.js";
import {
  drawCocktailScene,
  drawFootballScene,
  drawPubScene,
} from "./scenes/barScenes.js";
import {
  drawDiscoScene,
  drawDjScene,
  drawFoamScene,
  drawLaserScene,
  drawPaintScene,
  drawRetroScene,
} from "./scenes/clubScenes.js";
import {
  drawBeachPartyScene,
  drawBeachScene,
  drawBoatScene,
  drawCaveScene,
  drawCliffScene,
  drawParasailScene,
} from "./scenes/coastScenes.js";
import {
  drawBouzoukiScene,
  drawHeadphoneScene,
  drawMicrophoneScene,
  drawVinylScene,
} from "./scenes/musicScenes.js";
import {
  drawLagoonScene,
  drawMezeScene,
  drawPoolScene,
} from "./scenes/overheadScenes.js";
import {
  drawHarbourScene,
  drawHillScene,
  drawTerraceScene,
} from "./scenes/townScenes.js";
import { buildSvgDocument } from "./svg.js";

const SCENES = {
  // These take an outdoor palette.
  beach: drawBeachScene,
  boat: drawBoatScene,
  cave: drawCaveScene,
  cliff: drawCliffScene,
  harbour: drawHarbourScene,
  hills: drawHillScene,
  lagoon: drawLagoonScene,
  meze: drawMezeScene,
  parasail: drawParasailScene,
  party: drawBeachPartyScene,
  pool: drawPoolScene,
  terrace: drawTerraceScene,
  // These take an indoor palette.
  bouzouki: drawBouzoukiScene,
  cocktails: drawCocktailScene,
  disco: drawDiscoScene,
  dj: drawDjScene,
  foam: drawFoamScene,
  football: drawFootballScene,
  headphones: drawHeadphoneScene,
  lasers: drawLaserScene,
  microphone: drawMicrophoneScene,
  paint: drawPaintScene,
  pub: drawPubScene,
  retro: drawRetroScene,
  vinyl: drawVinylScene,
};

/** Returns a sharp pipeline for `imageName`, which has the form `<scene>-<palette>`, such as `boat-sunset`. */
export function renderIllustration(imageName) {
  const [sceneName, paletteName] = imageName.split("-");
  const drawScene = SCENES[sceneName];
  const palette = PALETTES[paletteName];
  if (!drawScene || !palette) {
    throw new Error(
      `imageName "${imageName}" does not name a known scene and palette`,
    );
  }
  return sharp(
    buildSvgDocument(
      drawScene({ palette, random: createSeededRandom(imageName) }),
    ),
  );
}
