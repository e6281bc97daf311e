import {
  backdrop,
  box,
  courses,
  disc,
  foliage,
  glazing,
  hsl,
  jitter,
  shadowed,
  shape,
  sky,
  stroke,
  timber,
  times,
  tube,
} from './shapes';

const brick = (chance: number) => hsl(10 + chance * 12, 46, 34 + chance * 15);
const slate = (chance: number) => hsl(215, 9, 25 + chance * 14);

const ladder = (x: number, top: number, bottom: number) =>
  shadowed(
    times(Math.floor((bottom - top) / 70), (rung) =>
      tube(`M${x} ${top + 40 + rung * 70}h100`, 210, 5, 70, 12),
    ),
    tube(`M${x} ${top}V${bottom}M${x + 100} ${top}V${bottom}`, 210, 5, 70, 16),
  );

const house = () =>
  [
    sky(),
    foliage(110, 640, 260),
    foliage(1500, 600, 280),
    box(0, 930, 1600, 270, 'url(#lawn)'),
    shape('M730 950h150l130 250H620z', '#bdb7aa'),
    courses([1040, 200, 90, 200], [30, 14, 2], brick),
    box(290, 500, 1020, 450, '#6f838b'),
    courses(
      [290, 500, 1020, 450],
      [1100, 24, 3],
      (chance) => hsl(195, 18, 70 + chance * 4),
      0,
    ),
    '<clipPath id="roof"><path d="M230 520 430 290h740l200 230z"/></clipPath>',
    shadowed(
      shape('M230 520 430 290h740l200 230z', '#22262b'),
      `<g clip-path="url(#roof)">${courses([230, 290, 1140, 230], [40, 17, 2], slate)}</g>`,
      box(222, 514, 1156, 18, '#f3f1ea'),
    ),
    glazing(390, 630, 220, 190),
    glazing(1000, 630, 220, 190),
    shadowed(box(725, 630, 160, 320, '#f3f1ea')),
    box(741, 646, 128, 304, '#8c2f25'),
    box(763, 672, 84, 96, 'url(#glass)'),
    disc(852, 812, 7, '#e3c36b'),
    box(700, 936, 210, 26, '#a39e94'),
    times(4, (bush) => foliage([370, 540, 1060, 1230][bush], 925, 75, 120)),
    ladder(1240, 430, 1010),
  ].join('');

const roof = () =>
  [
    sky(),
    foliage(1380, 400, 240),
    box(0, 420, 1600, 780, '#15181c'),
    courses([0, 420, 1600, 700], [124, 58, 5], slate),
    courses([0, 396, 1600, 40], [150, 40, 4], (chance) => slate(chance + 0.6)),
    shape('M868 710h372v58h-62v58h-124v58H930v-58h-62z', '#17140f'),
    timber(872, 730, 364, 18),
    timber(872, 788, 302, 18),
    timber(934, 846, 118, 18),
    shadowed(
      box(1120, 930, 119, 80, slate(0.9), 'transform="rotate(17 1180 970)"'),
    ),
    shadowed(
      box(300, 610, 330, 70, 'url(#steel)'),
      box(325, 190, 280, 440, '#b9ad9c'),
      courses([325, 190, 280, 440], [80, 32, 5], brick),
      box(305, 160, 320, 36, '#b4b0a6'),
      box(420, 80, 90, 82, '#a8552f'),
    ),
    tube('M0 1140H1600', 40, 10, 76, 64),
  ].join('');

const crackedWall = () =>
  [
    backdrop('#b9ad9c'),
    courses([0, 0, 1600, 1200], [150, 56, 9], brick),
    shadowed(
      box(170, 104, 520, 58, '#c6c0b2'),
      box(170, 646, 520, 40, '#c6c0b2'),
    ),
    glazing(220, 180, 420, 450),
    stroke(
      `M690 668h56${times(9, (step) => `l${jitter(step) * 6 - 3} 56l75 ${jitter(step + 9) * 4 - 2}`)}`,
      '#1c1410',
      9,
    ),
    shadowed(
      tube('M1440 0V1200', 210, 6, 26, 62),
      box(1396, 330, 88, 26, '#23272b'),
    ),
    shadowed(
      box(800, 812, 420, 44, '#f2c521'),
      times(41, (mark) =>
        box(808 + mark * 10, 812, 2, mark % 5 ? 12 : 26, '#222'),
      ),
    ),
  ].join('');

const framing = () =>
  [
    sky(),
    times(5, (tree) => foliage(tree * 380 + 30, 800, 230)),
    box(0, 880, 1600, 320, '#8c7355'),
    box(0, 1010, 1600, 190, '#b3b0a8'),
    shadowed(
      times(9, (rafter) =>
        stroke(
          `M${-200 + rafter * 250} -10L${40 + rafter * 186} 190`,
          hsl(34, 50, 56),
          34,
        ),
      ),
      times(9, (stud) =>
        stud === 4 || stud === 5
          ? timber(30 + stud * 186, 230, 42, 130) +
            timber(30 + stud * 186, 740, 42, 280)
          : timber(30 + stud * 186, 230, 42, 790),
      ),
      timber(630, 340, 516, 70),
      timber(630, 720, 516, 38),
      times(3, (gap) => timber(72 + gap * 186, 590 + (gap % 2) * 44, 144, 38)),
      timber(0, 170, 1600, 36),
      timber(0, 206, 1600, 36),
      timber(0, 1010, 1600, 40),
    ),
    shadowed(
      times(3, (plank) => timber(160 + plank * 26, 1150 - plank * 30, 700, 28)),
    ),
    ladder(1300, 420, 1130),
  ].join('');

export const outdoorScenes = { house, roof, crackedWall, framing };
