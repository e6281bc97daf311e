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
  stroke,
  timber,
  times,
  tube,
} from './shapes';

const blockWall = () =>
  backdrop('#8f8d87') +
  courses([0, 0, 1600, 1200], [330, 165, 9], (chance) =>
    hsl(45, 6, 66 + chance * 7),
  );

const breaker = (x: number, y: number, index: number) =>
  box(x, y, 58, 150, '#f1f0ec', 'stroke="#9a9a96" rx="3"') +
  box(x + 8, y + 22, 42, 7, index % 4 ? '#2a72b8' : '#d23b2c') +
  box(x + 13, y + 56, 32, 62, '#c9c8c3') +
  box(x + 11, y + (index === 6 ? 90 : 56), 36, 28, '#1e2124', 'rx="4"');

const wires = [
  [212, 70, 42],
  [20, 55, 32],
  [70, 65, 42],
];

const panel = () =>
  [
    blockWall(),
    shadowed(
      times(5, (pipe) => tube(`M${520 + pipe * 140} 0V170`, 210, 4, 68, 44)),
    ),
    shadowed(tube('M1230 940h200q60 0 60 60v200', 210, 4, 68, 44)),
    shadowed(box(370, 150, 860, 940, 'url(#steel)', 'rx="14"')),
    box(405, 185, 790, 870, '#454b51', 'rx="6"'),
    times(2, (row) => {
      const y = 390 + row * 370;
      return shadowed(
        times(11, (slot) => {
          const [hue, saturation, lightness] = wires[slot % 3];
          const x = 499 + slot * 60;
          const path = `M${x} ${y}C${x} ${y - 150} ${520 + (slot % 5) * 140} ${y - 70} ${520 + (slot % 5) * 140} ${y - 205}`;
          return tube(path, hue, saturation, lightness, 11);
        }),
        box(425, y + 55, 750, 40, 'url(#steel)'),
        times(11, (slot) => breaker(470 + slot * 60, y, slot + row * 11)),
      );
    }),
    shadowed(box(470, 975, 660, 30, '#c9a247')),
    times(16, (screw) => disc(495 + screw * 41, 990, 8, '#6e5718')),
    shadowed(
      shape(
        'M130 520l100-175 100 175z',
        '#f2c521',
        'stroke="#1e2124" stroke-width="10" stroke-linejoin="round"',
      ),
    ),
    shape('M240 400l-34 58h24l-12 46 38-62h-24z', '#1e2124'),
  ].join('');

const valve = (x: number, y: number, colour: string) =>
  box(x - 27, y - 36, 54, 72, '#b8973e', 'rx="8"') +
  box(x - 8, y - 11, 130, 22, colour, 'rx="11"') +
  disc(x, y, 9, '#d5d9dc');

const plumbing = () =>
  [
    blockWall(),
    box(0, 1090, 1600, 110, '#7d7b76'),
    shadowed(
      tube('M330 330V150q0-40 40-40H1600', 20, 62, 48, 34),
      tube('M520 330V270q0-40 40-40H1600', 20, 62, 48, 34),
      tube('M900 230V700H1480', 20, 62, 48, 34),
      times(4, (branch) =>
        tube(
          `M${1000 + branch * 140} 700V1100`,
          branch % 2 ? 212 : 4,
          68,
          46,
          28,
        ),
      ),
      valve(900, 430, '#cf2f24'),
      times(4, (branch) =>
        box(976 + branch * 140, 676, 48, 96, '#b8973e', 'rx="8"'),
      ),
      valve(1280, 230, '#2468b3'),
    ),
    shadowed(box(170, 310, 510, 830, '#e9eaea', 'rx="70"')),
    box(580, 340, 80, 770, '#000', 'opacity=".16" filter="url(#haze)"'),
    box(260, 450, 150, 200, '#f2c521'),
    times(6, (line) =>
      box(278, 476 + line * 27, 50 + jitter(line + 2) * 64, 8, '#33302a'),
    ),
    shadowed(
      box(345, 880, 160, 150, '#33383d', 'rx="14"'),
      disc(425, 955, 38, '#cf2f24'),
    ),
    shadowed(
      tube('M1180 700V580', 42, 50, 48, 22),
      disc(1180, 520, 78, 'url(#steel)'),
    ),
    disc(1180, 520, 64, '#fbfaf6'),
    stroke('M1142 553a50 50 0 1 1 76 0', '#222', 10, 'stroke-dasharray="2 13"'),
    stroke('M1180 520l-30-38', '#cf2f24', 5),
  ].join('');

const cabinet = (
  x: number,
  y: number,
  height: number,
  colour: string,
  handleY: number,
) =>
  box(x, y, 262, height, colour, 'stroke="#0005" stroke-width="3"') +
  box(
    x + 28,
    y + 28,
    206,
    height - 56,
    '#0001',
    'stroke="#0003" stroke-width="3"',
  ) +
  box(x + 91, handleY, 80, 9, '#c9a247', 'rx="4"');

const kitchen = () =>
  [
    backdrop('url(#plaster)'),
    box(0, 400, 1600, 320, '#bfbbb2'),
    courses([0, 400, 1600, 320], [104, 46, 4], (chance) =>
      hsl(45, 20, 90 + chance * 6),
    ),
    box(0, 1060, 1600, 140, '#4d3319'),
    times(5, (board) => timber(0, 1080 + board * 26, 1600, 24)),
    glazing(610, 130, 380, 400),
    shadowed(
      times(4, (unit) =>
        cabinet([0, 264, 1074, 1338][unit], 50, 360, '#ebe8df', 390),
      ),
    ),
    times(6, (unit) => cabinet(unit * 267, 730, 325, '#3f6459', 740)),
    shadowed(tube('M800 700V570a48 48 0 0 1 96 0v26', 42, 45, 52, 17)),
    shadowed(
      box(0, 696, 1600, 36, '#dedad2'),
      box(650, 696, 300, 150, '#fafaf7', 'rx="10"'),
    ),
    shadowed(
      foliage(1330, 570, 70, 110),
      shape('M1285 620h90l-12 76h-66z', '#b5653c'),
    ),
    shadowed(
      box(170, 664, 330, 32, '#f2c521'),
      box(312, 672, 46, 16, '#8fd14f', 'rx="8"'),
    ),
  ].join('');

export const indoorScenes = { panel, plumbing, kitchen };
