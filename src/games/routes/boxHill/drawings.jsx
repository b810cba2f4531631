import {
  Band,
  Bird,
  Cloud,
  Hill,
  House,
  Placed,
  Road,
  Scatter,
  Shape,
  SideRider,
  Stroke,
  Sun,
  Tree,
} from '../drawing';
const FIELD_COLORS = ['#d9c070', '#9cae62', '#e9cf8c', '#7f9c5e', '#c9a064', '#b5bc6c', '#8aa668'];
const FIELD_ROW_YS = [176, 184, 195, 210, 230, 256, 304];

function Butterfly(placement) {
  return (
    <Placed {...placement}>
      <Shape
        d="M0 0q-8-20-24-17-2 14 8 18-8 10 0 15 12 0 16-14 4 14 16 14 8-5 0-15 10-4 8-18Q8-20 0 0Z"
        fill="#fff"
      />
      <Shape
        d="M0 0q-8-17-22-15-1 12 9 16-8 9-2 13 11-1 15-13 4 12 15 13 6-4-2-13 10-4 9-16Q8-17 0 0Z"
        fill="#6fd0ff #2470e6"
      />
      <Stroke d="M0 9V-5l-4-8M0-5l4-8" color="#1d2c54" width={1.4} />
    </Placed>
  );
}

/** The Zig Zag Road in its chalk valley, in high summer. */
export function ZigZagRoad() {
  return (
    <>
      <Band bottom={190} fill="#5aa9e6 #bfe3f2 #f6f8e4" />
      <Cloud x={150} y={112} scale={1.5} fill="#fff #d6e9f4" />
      <Cloud x={440} y={70} scale={0.9} fill="#fff #c9e2f4" isFlipped />
      <Hill points="0,146 90,134 200,148 320,150" fill="#8fbcc0 #b9d6bc" base={240} />
      <Hill points="0,178 100,166 240,176" fill="#8fbc84 #c5d98c" base={260} />
      <Scatter
        kind="bush"
        area="0,176 140,168 110,200 0,214"
        count={50}
        sizes={[6, 10]}
        fill="#5a9478"
      />
      <Hill points="200,168 330,116 470,98 600,100" fill="#245c48" base={200} />
      <Scatter
        kind="bush"
        area="200,164 330,116 470,98 600,102 600,130 330,140"
        count={420}
        sizes={[17, 15]}
        fill="#2c6a50"
        light="#62a056"
      />
      <Hill points="0,250 120,202 240,158 360,130 480,120 600,124" fill="#dfe27c #8fc452 #3f9448" />
      <Shape d="M600 160q-130 0-230 70T0 330v70h600Z" fill="#2f8450/0.1 #1f6848/0.7" />
      <Scatter
        kind="grass"
        area="60,260 240,170 520,140 560,330 0,360"
        count={340}
        sizes={[2, 8]}
        fill="#4f9c48"
        light="#e6ec9c"
        opacity={0.7}
      />
      <Scatter
        kind="bush"
        area="0,250 110,212 90,270 0,320"
        count={90}
        sizes={[14, 24]}
        fill="#1f5a46"
        light="#4f944e"
      />
      <Scatter
        kind="bush"
        area="520,150 600,140 600,300 540,260"
        count={70}
        sizes={[14, 26]}
        fill="#1f5a46"
        light="#4f944e"
      />
      <Scatter
        kind="bush"
        area="270,208 480,172 500,240 400,232"
        count={20}
        sizes={[6, 11]}
        fill="#2f7448"
        light="#72b050"
      />
      <Road
        hasHairpins
        foreshortening={0.45}
        points="-30,384,64 496,272,30 176,212,16 478,150,8 400,126,5"
        fill="#8a90a4 #4d546e"
        edge="#fffbe8"
      />
      <SideRider x={262} y={326} angle={-11} scale={1.2} jersey="#e83a4a" />
      <SideRider x={330} y={313} angle={-11} scale={1.05} jersey="#fff" />
      <SideRider x={330} y={240} angle={7} scale={0.58} isFlipped jersey="#ffce2e" />
      <Hill points="100,410 280,376 440,346 600,322" fill="#4f9c44 #1a5540" />
      <Scatter
        kind="grass"
        area="170,404 440,350 600,326 600,404"
        count={200}
        sizes={[12, 28]}
        fill="#1d5c40"
        light="#9ccb56"
      />
      <Scatter
        kind="flower"
        area="230,396 440,344 600,320 600,396"
        count={90}
        sizes={[3, 6]}
        fill="#fffbe8"
      />
      <Scatter
        kind="pine"
        area="300,396 460,350 600,330 600,396"
        count={36}
        sizes={[9, 16]}
        fill="#d9489c"
        light="#f79ccb"
      />
      <Butterfly x={456} y={324} angle={18} scale={0.85} />
      <Butterfly x={404} y={350} angle={-24} scale={0.45} />
    </>
  );
}

// One row of fields between two hedges, with borders that converge on the horizon.
function FieldRow({ top, bottom, index }) {
  const width = (bottom - top) * 5 + 20;
  const xs = Array.from({ length: Math.ceil(700 / width) + 1 }, (_, column) =>
    Math.round((column - (index % 3) / 3) * width - 50),
  );
  return (
    <>
      {xs.map((x, column) => (
        <Shape
          key={x}
          d={`M${x} ${top}H700V${bottom}H${x + (x - 300) * 0.14}Z`}
          fill={FIELD_COLORS[(column * 3 + index * 2) % FIELD_COLORS.length]}
        />
      ))}
      <Stroke
        d={xs.map((x) => `M0 ${top}H${x}L${x + (x - 300) * 0.14} ${bottom}`).join('')}
        color="#62785c"
        width={0.8 + index * 0.4}
      />
      <Scatter
        kind="bush"
        area={`0,${top} 600,${top} 600,${top + 2} 0,${top + 2}`}
        count={54 - index * 5}
        sizes={[3 + index * 1.7, 3 + index * 1.7]}
        fill="#5c7458"
        light="#b59c50"
      />
    </>
  );
}

/** The stone viewpoint above the fields of the Weald, on an autumn morning. */
export function SalomonsViewpoint() {
  return (
    <>
      <Band bottom={180} fill="#8fb4c8 #f6dcb4 #ffc98a" />
      <Sun x={220} y={118} radius={20} color="#fffae0" glow="#fff0b8" />
      <Cloud kind="stratus" x={380} y={78} scale={1.3} fill="#fff3dc #f6c9a4" />
      <Hill points="0,158 120,152 280,160 420,144 600,152" fill="#c9aca8 #f3d2ac" base={190} />
      <Hill points="0,170 140,174 300,168 460,162 600,170" fill="#a5a094 #dcc79c" base={190} />
      {FIELD_ROW_YS.slice(1).map((bottom, index) => (
        <FieldRow key={bottom} top={FIELD_ROW_YS[index]} bottom={bottom} index={index} />
      ))}
      <Shape d="M396 226v-20l4-28 4 28v20Z" fill="#fbead0 #6f6878" isHorizontal />
      {[372, 418, 440, 386, 410, 430].map((x, index) => (
        <House key={x} x={x} y={222 + index * 2} scale={0.55} wall="#fbe6c4" roof="#a8543c" />
      ))}
      <Band top={160} bottom={236} fill="#ffe6bc/0 #ffe6bc/0.7 #ffe6bc/0.2 #ffe6bc/0" />
      <Scatter
        kind="bush"
        area="0,262 200,282 600,270 600,310 0,310"
        count={230}
        sizes={[13, 22]}
        fill="#8a5434"
        light="#e09a3c"
      />
      <Hill points="0,300 200,296 400,292 600,298" fill="#b5b050 #35583c" />
      <Shape d="M302 314h192l50 18H330Z" fill="#2a4436" opacity={0.35} />
      <Shape d="M322 272q76-22 152 0v24H322Z" fill="#8f7c78 #d9c0a0 #f6dfb4" isHorizontal />
      <Stroke d="M322 272q76-22 152 0" color="#fff3d6" width={4} />
      <Stroke
        d="M322 281q76-22 152 0M322 290q76-22 152 0"
        color="#6f5c5c"
        dash="13 2"
        opacity={0.5}
      />
      <Shape d="M322 298q76-22 152 0l10 8H312Z" fill="#b5a08c #ecd9b4" />
      <Shape d="M310 304h176v5H310ZM302 309h192v5H302Z" fill="#f6e6c0 #8f7c78 #f6e6c0 #8f7c78" />
      <Shape
        d="M310 304v-38h15v38ZM471 304v-38h15v38ZM307 267l10-7 11 7ZM468 267l10-7 11 7Z"
        fill="#fbe9c4 #a08a80"
      />
      <Road
        points="-30,336,60 150,336,68 380,358,80 630,384,92"
        fill="#8a7c88 #4c485e"
        edge="#ecd9b0"
        marking="#fff3d6"
        foreshortening={0.4}
      />
      <Tree x={52} y={318} scale={2.5} fill="#a5482a" light="#f09c32" trunk="#3f2c34" />
      <Tree x={566} y={312} scale={1.5} fill="#35543f" light="#8a9c44" trunk="#3f2c34" />
      <SideRider x={216} y={344} scale={1.5} angle={4} jersey="#1f6fd6" />
      <Scatter
        kind="grass"
        area="0,376 300,392 420,410 0,410"
        count={110}
        sizes={[14, 26]}
        fill="#27442f"
        light="#8f9440"
      />
      <Bird x={300} y={112} scale={0.8} color="#6f5c68" />
      <Bird x={322} y={124} scale={0.5} color="#6f5c68" />
    </>
  );
}
