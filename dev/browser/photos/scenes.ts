import {
  createRectanglePath,
  type Painter,
  type Rectangle,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './Painter';
import { drawBallast, drawBogie, drawCarWall, drawRail, WHEEL_RADIUS } from './railParts';

const WHOLE_SCENE: Rectangle = [0, 0, SCENE_WIDTH, SCENE_HEIGHT];
const CHALK = '#f3efe2d0';
const STEEL_STAINS = ['#2b2825', '#ffffff', '#6e5a48'];

function drawUnderframe(painter: Painter): void {
  painter.fillRectangle(WHOLE_SCENE, ['#0b0a09', '#1c1915', '#4b463d']);
}

/** The wheel's profile seen along the rail, with a rule held against the flange. */
function drawWheelFlange(painter: Painter): void {
  drawUnderframe(painter);
  drawBallast(painter, 560, 30);
  painter.fillRectangle([0, -40, 340, 190], ['#1a1410', '#66523f', '#35281d', '#0f0b08'], 20);
  const rail = 'M545 640Q560 622 600 622H800Q845 622 850 665V740L740 785V900H655V785L540 740z';
  painter.fillPath(
    rail,
    painter.createGradient([0, 622, 0, 280], ['#8a7a6b', '#573a25', '#20150e', '#4d311e']),
    20,
  );
  painter.addRust(rail, [540, 620, 310, 280]);
  const wheel = 'M300 0H930V585L905 612L600 622Q535 624 518 680Q495 790 410 790Q310 785 300 660z';
  const steel = [
    '#33261b',
    '#6a513b',
    '#e4e7e8',
    '#3b3c3d',
    '#a9adaf',
    '#dde1e3',
    '#94989a',
    '#70665c',
    '#412f21',
  ];
  painter.fillPath(wheel, painter.createGradient([300, 0, 630, 0], steel), 26);
  painter.addRust(wheel, [300, 0, 630, 790], STEEL_STAINS);
  for (let index = 0; index < 220; index += 1) {
    const scratch = `M${painter.getRandom(400, 900)} ${painter.getRandom(0, 400)}v${painter.getRandom(40, 210)}`;
    painter.strokePath(scratch, index % 2 ? '#ffffff22' : '#00000022', painter.getRandom(0.6, 2.5));
  }
  painter.fillPath(
    wheel,
    painter.createGradient([0, 0, 0, 790], ['#000a', '#0000', '#0001', '#0008']),
  );
  painter.fillRectangle([300, 400, 900, 92], ['#f2d35b', '#d9b230'], 14);
  for (let millimeters = 0; millimeters < 130; millimeters += 1) {
    const x = 304 + millimeters * 7;
    painter.strokePath(`M${x} 401v${millimeters % 5 ? 18 : 34}`, '#1d1a12', 1.6);
    if (millimeters % 10 === 0) painter.fillText(String(millimeters), x, 470, 26, '#1d1a12');
  }
}

/** The rolling surface from above, with spalls circled in chalk. */
function drawWheelTread(painter: Painter): void {
  drawUnderframe(painter);
  drawBallast(painter, 700, 34);
  const bands: [top: number, height: number, colors: string[]][] = [
    [90, 170, ['#2e2219', '#79604a', '#c9ccce', '#2c2c2c']],
    [255, 400, ['#3c3c3c', '#aeb2b4', '#e0e4e6', '#a2a6a8', '#77716a']],
    [650, 110, ['#6f5a46', '#4b3726', '#1c140e']],
  ];
  for (const [top, height, colors] of bands) {
    const band = `M0 ${top + 40}q600 -80 1200 0v${height}q-600 -80 -1200 0z`;
    painter.fillPath(band, painter.createGradient([0, top, 0, height + 20], colors));
    painter.addRust(band, [0, top, SCENE_WIDTH, height + 40], STEEL_STAINS);
  }
  for (let index = 0; index < 240; index += 1) {
    const scratch = `M0 ${painter.getRandom(280, 700)}q600 -80 1200 0`;
    painter.strokePath(scratch, index % 2 ? '#ffffff14' : '#00000014', painter.getRandom(0.6, 2));
  }
  for (let index = 0; index < 70; index += 1) {
    const x = 600 + painter.getRandom(-95, 95) + painter.getRandom(-95, 95);
    const y = 455 + painter.getRandom(-35, 35) + painter.getRandom(-35, 35);
    const radius = painter.getRandom(3, 32) * (1 - Math.abs(x - 600) / 240);
    const spall = painter.createFragmentPath(x, y, radius);
    painter.strokePath(spall, '#ffffff88', 2.5);
    painter.fillPath(
      spall,
      painter.createGradient([0, y - radius, 0, 2 * radius], ['#15110e', '#4a3c31', '#8a7a6a']),
    );
  }
  painter.strokePath(
    'M420 350C620 290 860 340 850 460S560 620 400 550S340 370 500 320',
    '#f0d13ec8',
    11,
  );
  const curvature = ['#000b', '#0002', '#0000', '#0002', '#000b'];
  painter.fillPath(
    createRectanglePath(WHOLE_SCENE),
    painter.createGradient([0, 0, SCENE_WIDTH, 0], curvature),
  );
}

function drawBogieSide(painter: Painter): void {
  drawUnderframe(painter);
  drawBallast(painter, 590, 18);
  painter.drawAt(600, 690 - WHEEL_RADIUS * 1.1, 1.1, () => drawBogie(painter));
  drawRail(painter, 690, 74);
  drawCarWall(painter, -120, 205, 330);
}

function drawAxleBoxCloseUp(painter: Painter): void {
  drawUnderframe(painter);
  drawBallast(painter, 680, 28);
  painter.drawAt(1330, 790 - WHEEL_RADIUS * 2, 2, () => drawBogie(painter));
  drawRail(painter, 790, 130);
  painter.strokePath('M735 178l14 24l-9 17l17 20l-4 22l12 16', '#0b0806', 4);
  painter.strokePath('M690 205C720 150 830 170 820 245S680 310 685 225', CHALK, 6);
}

function drawCarSide(painter: Painter): void {
  drawUnderframe(painter);
  painter.fillRectangle([0, 0, SCENE_WIDTH, 140], ['#9db4c9', '#d9e0e4']);
  drawBallast(painter, 720, 12);
  painter.drawAt(370, 775 - WHEEL_RADIUS * 0.52, 0.52, () => drawBogie(painter));
  painter.fillRectangle([820, 560, 300, 96], ['#14110e', '#5b534b', '#2c2621', '#0f0c0a'], 10);
  drawRail(painter, 775, 36);
  drawCarWall(painter, 120, 555, 240);
  painter.fillText('69,5 т', 140, 270, 48, CHALK);
  painter.fillText('88 м³', 140, 330, 48, CHALK);
  ['ПОСТРОЕН', '14.06.2012', 'ТАРА 24,0 т'].forEach((line, index) =>
    painter.fillText(line, 620, 400 + index * 36, 25, CHALK),
  );
}

export const SCENES = [
  drawWheelFlange,
  drawWheelTread,
  drawBogieSide,
  drawCarSide,
  drawAxleBoxCloseUp,
];
