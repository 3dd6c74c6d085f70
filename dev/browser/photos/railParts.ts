import {
  createCirclePath,
  createRectanglePath,
  type Painter,
  type Rectangle,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './Painter';

export const WHEEL_RADIUS = 200;

const SIDE_FRAME_PATH =
  'M-480 -20L-465 -85Q-400 -110 -330 -105L-170 -150H170L330 -105Q400 -110 465 -85L480 -20V55H440V-35H320V50H290L140 150H-140L-290 50H-320V-35H-440V55H-480z' +
  'M-115 -105H115V112H-115z M-165 -92V72L-275 -5V-60z M165 -92V72L275 -5V-60z';

export function drawBallast(painter: Painter, top: number, stoneSize: number): void {
  const height = SCENE_HEIGHT - top;
  painter.fillRectangle([0, top, SCENE_WIDTH, height], ['#171411', '#332d27']);
  for (let index = 0; index < (SCENE_WIDTH * height * 0.9) / stoneSize ** 2; index += 1) {
    const x = painter.getRandom(0, SCENE_WIDTH);
    const depth = painter.getRandom(0, 1);
    const y = top + depth * height;
    const radius = stoneSize * painter.getRandom(0.5, 1) * (0.7 + depth * 0.6);
    const lightness = painter.getRandom(22, 46) + depth * 14;
    const tone = `${painter.getRandom(20, 40)} ${painter.getRandom(3, 14)}%`;
    const colors = [`hsl(${tone} ${lightness}%)`, `hsl(${tone} ${lightness * 0.35}%)`];
    const shading = painter.createGradient([x, y - radius / 3, radius / 3, radius], colors);
    painter.fillPath(painter.createFragmentPath(x, y, radius), shading);
  }
}

/** A rail from the side, with its running surface at `top`. */
export function drawRail(painter: Painter, top: number, height: number): void {
  const bounds: Rectangle = [0, top, SCENE_WIDTH, height];
  painter.fillRectangle(bounds, ['#20150e', '#24170f', '#4d311e', '#73502f'], 10);
  painter.fillRectangle([0, top, SCENE_WIDTH, height * 0.3], ['#8b7a69', '#5e412b', '#4a3120']);
  painter.addRust(createRectanglePath(bounds), bounds);
  painter.fillRectangle([0, top, SCENE_WIDTH, height * 0.07], ['#e6ebee', '#80868a']);
}

/** The outer face of a wheel centred on the origin. */
function drawWheel(painter: Painter): void {
  const rings: [radius: number, colors: string[]][] = [
    [WHEEL_RADIUS + 10, ['#55504b', '#17130f']],
    [WHEEL_RADIUS, ['#d5d9db', '#5d5f60', '#a7a9a8']],
    [WHEEL_RADIUS - 6, ['#6a5544', '#4a382a', '#33261c']],
    [WHEEL_RADIUS - 32, ['#120e0b', '#35281d', '#62493a']],
    [WHEEL_RADIUS - 75, ['#3a2d23', '#2a2018', '#1d1611']],
  ];
  for (const [radius, colors] of rings) {
    const shading = painter.createGradient([-radius / 2, -radius, radius, 2 * radius], colors);
    painter.fillPath(createCirclePath(0, 0, radius), shading);
  }
  painter.addRust(createCirclePath(0, 0, WHEEL_RADIUS - 6), [-200, -200, 400, 400]);
}

function drawAxleBox(painter: Painter): void {
  painter.fillPath(
    createCirclePath(0, 0, 62),
    painter.createGradient([0, -62, 0, 124], ['#635a50', '#1b1713']),
    10,
  );
  painter.fillPath(
    createCirclePath(0, 0, 38),
    painter.createGradient([0, -38, 20, 76], ['#7a7268', '#2c2621']),
    4,
  );
  painter.addRust(createCirclePath(0, 0, 62), [-62, -62, 124, 124]);
  for (let index = 0; index < 8; index += 1) {
    const angle = ((index + 0.5) * Math.PI) / 4;
    painter.fillPath(
      createCirclePath(Math.cos(angle) * 50, Math.sin(angle) * 50, 5.5),
      '#82715e',
      2,
    );
  }
}

function drawSpring(painter: Painter, x: number): void {
  const shading = painter.createGradient(
    [x - 30, 0, 60, 0],
    ['#201a15', '#85756a', '#4a3b2f', '#17120e'],
  );
  for (let y = -14; y < 110; y += 22) painter.strokePath(`M${x - 24} ${y}l48 -11`, '#15110d', 11);
  for (let y = -14; y < 110; y += 22)
    painter.strokePath(`M${x - 25} ${y}q25 12 50 10`, shading, 13);
}

/** A three-piece freight bogie, with the origin midway between its axles. */
export function drawBogie(painter: Painter): void {
  const axleOffsets = [-380, 380];
  for (const x of axleOffsets) painter.drawAt(x, 0, 1, () => drawWheel(painter));
  painter.fillRectangle([-120, -110, 240, 230], ['#090807', '#14100d']);
  for (const x of [-72, 0, 72]) drawSpring(painter, x);
  painter.fillRectangle([-105, -98, 210, 76], ['#5c5147', '#2b241e'], 8);
  painter.fillRectangle([-60, -80, 120, 38], ['#080706', '#221c17']);
  const shading = painter.createGradient(
    [0, -150, 0, 300],
    ['#625a52', '#403831', '#352b23', '#2a2019'],
  );
  painter.fillPath(SIDE_FRAME_PATH, shading, 16);
  painter.strokePath(SIDE_FRAME_PATH, '#8d817344', 5);
  painter.addRust(SIDE_FRAME_PATH, [-480, -150, 960, 300]);
  painter.fillText('12  48315  16', -78, -120, 22, '#d8d2c4aa');
  for (const x of axleOffsets) painter.drawAt(x, 0, 1, () => drawAxleBox(painter));
}

/** The ribbed side wall of an open car, from `top` to `bottom`. */
export function drawCarWall(
  painter: Painter,
  top: number,
  bottom: number,
  ribSpacing: number,
): void {
  const height = bottom - top;
  const ribWidth = ribSpacing / 7;
  painter.fillRectangle([0, top, SCENE_WIDTH, height], ['#8c4635', '#7a3a2b', '#572a20']);
  for (let x = ribSpacing / 3; x < SCENE_WIDTH; x += ribSpacing) {
    const shading = painter.createGradient(
      [x, 0, ribWidth, 0],
      ['#b4705a', '#8a4433', '#803d2d', '#3c1c15'],
    );
    painter.fillPath(createRectanglePath([x, top, ribWidth, height]), shading, 10);
  }
  painter.fillRectangle([0, top, SCENE_WIDTH, ribWidth], ['#b57660', '#63301f'], 10);
  painter.fillRectangle([0, bottom - ribWidth, SCENE_WIDTH, ribWidth], ['#6d3a2b', '#2e1912'], 18);
  painter.addRust(createRectanglePath([0, top, SCENE_WIDTH, height]), [
    0,
    top,
    SCENE_WIDTH,
    height,
  ]);
}
