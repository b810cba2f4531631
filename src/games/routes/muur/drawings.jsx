import {
  Band,
  Cloud,
  Hill,
  House,
  Placed,
  RearRider,
  Road,
  Scatter,
  Shape,
  Stroke,
  Sun,
  Tree,
} from '../drawing';
import { interpolatePoint } from '../drawing/geometry';

const COATS = ['#e0452f', '#24365e', '#f4c531', '#2f8fb0', '#f5ecdc'];

function Chapel(placement) {
  return (
    <Placed {...placement}>
      <Shape d="M20 0v-48h42V0Z" fill="#7c3a3c" />
      <Shape d="M18-48l8-16h26l13 16Z" fill="#39425e" />
      <Shape d="M-20-62v-26h54v26Z" fill="#c9644a #8c403c" isHorizontal />
      <Shape d="M-22-88q0-32 29-34 29 2 29 34Z" fill="#8b9bb4 #48547a #2f3654" isHorizontal />
      <Stroke d="M7-122q-16 8-16 34M7-122q16 8 16 34" color="#2f3654" opacity={0.6} />
      <Shape d="M1-121v-12h12v12ZM-24-86v-4h62v4ZM20-45v-3h44v3Z" fill="#f6e8cf" />
      <Shape d="M-1-133q8-11 16 0ZM5-124v-6h4v6Z" fill="#39425e" />
      <Shape d="M4-138l1-11q-1-5 2-5t2 5l1 11Z" fill="#ffc933" />
      <Shape d="M-38 0v-52q12-1 14-14h4q12-18 24 0h4q2 13 14 14V0Z" fill="#e07a52 #b54e3c" />
      <Stroke
        d="M-39-52q13-1 15-14h4q12-18 24 0h4q2 13 15 14ZM-36-50V0M20-50V0M-22-50V0M6-50V0M-38-2h60"
        color="#fff1d6"
        width={3}
      />
      <Stroke d="M-36-14h56M-36-26h56M-36-38h56" color="#fff1d6" opacity={0.6} />
      <Shape d="M-18 0v-22q10-16 20 0V0ZM-8-47a7 7 0 1 0 .1 0Z" fill="#fff1d6" />
      <Shape
        d="M-15 0v-21q7-11 14 0V0ZM-8-44.5a4.5 4.5 0 1 0 .1 0ZM30-16v-18q4-7 8 0v18ZM47-16v-18q4-7 8 0v18ZM18-70v-9q3-5 6 0v9Z"
        fill="#302c48"
      />
    </Placed>
  );
}

// A row of `count` spectators between two `[x, y, scale]` points.
function Spectators({ from, to, count }) {
  return Array.from({ length: count }, (_, index) => {
    const [x, y, scale] = interpolatePoint(from, to, index / (count - 1));
    const isWaving = index % 3 === 0;
    return (
      <Placed key={index} x={x} y={y + (index % 2) * 3} scale={scale} isFlipped={index % 2 === 0}>
        <Stroke d="M-1.6 0v-10M1.6 0v-10" color="#232842" width={2.6} />
        <Stroke
          d={`M-1-11v-7h2v7M3-18l3 ${isWaving ? -7 : 6}`}
          color={COATS[index % COATS.length]}
          width={3.8}
        />
        <Stroke d="M0-23v-.6" color={index % 4 === 1 ? '#8a5a40' : '#e8b088'} width={4.8} />
      </Placed>
    );
  });
}

/** The chapel above the last cobbled bend, between spring showers. */
export function ChapelBend() {
  return (
    <>
      <Band bottom={290} fill="#46648c #93b2c2 #fbe9bc" />
      <Sun x={150} y={170} radius={22} color="#fff9e0" glow="#fff0bc" />
      <Cloud x={480} y={130} scale={2} fill="#fdf3dc #a9bcc8/0.1" />
      <Cloud x={110} y={88} scale={1.5} fill="#dfe4e0 #7f9cb6/0.3" isFlipped />
      <Hill points="0,232 100,226 240,240" fill="#a3b8b4 #cfd6b4" base={320} />
      <Shape d="M52 262v-34l5-26 5 26v34Z" fill="#76889c" />
      {[16, 44, 84, 112, 30, 70].map((x, index) => (
        <House key={x} x={x} y={258 + index * 3} scale={0.8} wall="#d9b9a0" roof="#a87c78" />
      ))}
      <Tree x={226} y={232} scale={1.05} fill="#6c9468" light="#c5d684" trunk="#54566a" />
      <Tree x={462} y={226} scale={1.25} fill="#54825e" light="#a9c672" trunk="#44465c" />
      <Hill points="0,300 130,270 240,216 340,202 460,216 600,250" fill="#b5cf5e #5c9a48 #23603f" />
      <Shape d="M310 206h80l150 40-90 8Z" fill="#23603f" opacity={0.3} />
      <Chapel x={326} y={208} scale={1.02} />
      <Spectators from={[330, 244, 0.75]} to={[470, 252, 0.9]} count={15} />
      <Road
        points="400,440,330 376,386,250 320,344,180 250,312,124 204,286,80 200,262,52 240,240,34 292,222,22 316,210,15"
        fill="#5e5666 #2f2c44"
        edge="#b9a56c"
        cobbles="#e6d5b8 #aa9c9c #6f6a84"
        foreshortening={0.3}
      />
      <Spectators from={[290, 266, 1]} to={[520, 322, 1.55]} count={17} />
      <Spectators from={[150, 278, 1]} to={[96, 336, 1.6]} count={6} />
      <Scatter
        kind="grass"
        area="0,340 90,346 190,404 0,404"
        count={80}
        sizes={[10, 24]}
        fill="#1d5038"
        light="#6fa84c"
      />
      <Scatter
        kind="flower"
        area="0,344 80,350 160,396 0,396"
        count={60}
        sizes={[3, 6]}
        fill="#ffe25a"
      />
      <Tree x={590} y={372} scale={2.7} fill="#24523f" light="#5c9050" trunk="#282c40" />
      <RearRider x={296} y={344} scale={1.65} angle={-6} jersey="#27a9e0" />
    </>
  );
}

const TRUNK_LAYERS = [
  { color: '#b5c49c', width: 4, baseY: 216, xs: [150, 184, 214, 246, 356, 384, 420, 452] },
  { color: '#718f78', width: 8, baseY: 250, xs: [50, 118, 170, 222, 388, 440, 492, 560] },
  { color: '#35554e', width: 14, baseY: 304, xs: [14, 84, 152, 456, 534] },
  { color: '#1b3336', width: 25, baseY: 384, xs: [48, 566] },
];

function formatTrunk(x, baseY, width) {
  const lean = (300 - x) * 0.04;
  const fork = `M${x} ${baseY * 0.45}q${lean * 4} -30 ${lean * 6} -120h${width / 3}q0 90 ${-lean * 6} 140Z`;
  return `M${x - width} ${baseY}q${width / 2} -8 ${width / 2} -50L${x + lean - width / 3} 0h${width * 0.66}L${x + width / 2} ${baseY - 50}q0 42 ${width / 2} 50Z${fork}`;
}

/** The straight cobbles of the Bosberg, in a misty wood. */
export function BosbergWood() {
  return (
    <>
      <Band bottom={230} fill="#8fb08a #e9ecc0" />
      <Sun x={300} y={160} radius={26} color="#fffbe2" glow="#fff9d0" />
      <Hill points="0,196 150,200 300,208 450,200 600,192" fill="#d9d49a #a8793f #4a3434" />
      <Road
        points="300,430,350 300,382,276 300,342,214 300,308,162 300,280,120 300,256,86 300,236,60 300,220,40 300,208,27"
        fill="#a89a7c #2f2c3c"
        edge="#7a6040"
        cobbles="#fff3cc #b9ac9c #6c687c"
      />
      <Scatter
        kind="bush"
        area="0,206 260,210 190,262 0,290"
        count={110}
        sizes={[6, 16]}
        fill="#7f9c62"
        light="#bfcc7c"
      />
      <Scatter
        kind="bush"
        area="600,204 340,210 410,262 600,290"
        count={110}
        sizes={[6, 16]}
        fill="#7f9c62"
        light="#bfcc7c"
      />
      {TRUNK_LAYERS.map(({ color, width, baseY, xs }) => (
        <Shape key={color} d={xs.map((x) => formatTrunk(x, baseY, width)).join('')} fill={color} />
      ))}
      <Scatter
        kind="bush"
        area="0,0 600,0 600,130 420,110 300,62 180,110 0,130"
        count={330}
        sizes={[22, 9]}
        fill="#7fa85c #c5d678"
        opacity={0.9}
      />
      <Scatter
        kind="bush"
        area="0,0 600,0 600,96 440,56 300,16 160,56 0,96"
        count={260}
        sizes={[24, 10]}
        fill="#1f4840 #3f7648"
      />
      <Shape
        d="M290 110 20 330l70 40ZM296 110 150 400h70ZM310 110l170 290h80ZM316 110l284 150v50Z"
        fill="#fff8c8/0.5 #fff8c8/0"
      />
      <Scatter
        kind="grass"
        area="0,300 170,286 100,404 0,404"
        count={90}
        sizes={[10, 28]}
        fill="#24483c"
        light="#6c9848"
      />
      <Scatter
        kind="grass"
        area="600,300 430,286 500,404 600,404"
        count={90}
        sizes={[10, 28]}
        fill="#24483c"
        light="#6c9848"
      />
      <Scatter
        kind="flower"
        area="0,300 170,284 96,396 0,396"
        count={110}
        sizes={[2, 5]}
        fill="#f6f2e6"
      />
      <RearRider x={290} y={244} scale={0.7} angle={-4} jersey="#2b5fd0" />
      <RearRider x={322} y={336} scale={1.7} angle={5} jersey="#e8402c" />
    </>
  );
}
