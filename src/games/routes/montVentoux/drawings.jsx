import { Fragment } from 'react';
import {
  Band,
  Cloud,
  Hill,
  House,
  Placed,
  RearRider,
  Ridge,
  Road,
  Rock,
  Scatter,
  Shape,
  Stroke,
  Sun,
} from '../drawing';

const LAVENDER_ROW_XS = [-900, -690, -500, -330, -180, -45, 85, 215];

function SummitTower(placement) {
  return (
    <Placed {...placement}>
      <Shape d="M-44 6V-9h28v-7h44v9h20V8Z" fill="#e9dcc8" />
      <Shape d="M-9-12V-62H9v50Z" fill="#fffaf0" />
      <Shape d="M3-62h6v46h19v9h20V8H14V-12H3Z" fill="#b3aec6" />
      <Shape d="M-11-62h22v-3h-22ZM-10-50h20v-2h-20ZM-45-9h30v-2h-30Z" fill="#77759a" />
      <Shape d="M-4-65v-30l2.5-3v-16h3v16L4-95v30Z" fill="#fffaf0" />
      <Shape
        d="M-4-65v-7h8v7ZM-4-79v-8h8v8ZM-4-94l2.5-4v-5h3v5L4-94ZM-1.5-109v-6h3v6Z"
        fill="#dc3b34"
      />
      <Stroke d="M-3-58v40M-40-3H10" color="#55587e" width={3} dash="3 4" />
    </Placed>
  );
}

function SnowPole(placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M0 0 26 3" color="#6c6590" width={1.6} opacity={0.4} />
      <Stroke d="M0 0V-50" color="#f7c52b" width={2.4} />
      <Stroke d="M0-50V-10" color="#23233a" width={2.4} dash="8 8" />
    </Placed>
  );
}

/** The whole mountain behind lavender fields, in the evening. */
export function LavenderFields() {
  return (
    <>
      <Band bottom={260} fill="#6f86c9 #e3b3c4 #ffdcae #ffe9c0" />
      <Sun x={112} y={128} radius={19} color="#fff8dc" glow="#ffe7b0" />
      <Cloud kind="stratus" x={480} y={66} scale={1.2} fill="#ffe3d6 #e9b2c4" />
      <Cloud kind="stratus" x={190} y={62} scale={0.8} fill="#ffe3d6 #e9b2c4" isFlipped />
      <Ridge
        points="0,205 90,180 180,146 270,118 345,100 400,114 480,124 600,156"
        fill="#6d78b0 #8e8fbb #e2bfbd"
        roughness={0.7}
        base={262}
      />
      <Rock
        points="180,146 270,118 345,100 400,114 480,124 540,140 478,139 462,152 432,140 408,160 384,143 352,166 336,144 300,163 290,143 248,157 244,143"
        fill="#fff7e6 #f3d3c4"
        roughness={0.9}
      />
      <Rock
        points="345,100 400,114 480,124 540,140 478,139 462,152 420,126 408,160 372,122 352,166 354,126"
        fill="#b9a9d0"
        opacity={0.6}
        roughness={0.9}
      />
      <Shape
        d="M352 166q-8 30-44 62 42-22 62-72ZM408 160q8 30-6 62 30-26 22-72ZM248 157q-18 26-58 50 50-14 78-55ZM462 152q24 26 34 58 10-34-16-68Z"
        fill="#5b64a0/0.5 #5b64a0/0"
      />
      <SummitTower x={345} y={101} scale={0.27} />
      <Hill
        points="0,222 90,212 220,230 360,226 480,208 600,216"
        fill="#73849c #c2b39e"
        base={270}
      />
      <Hill
        points="0,246 110,238 300,248 430,232 520,228 600,240"
        fill="#7f9460 #d9c072"
        base={280}
      />
      <Shape d="M452 222v-30l6-8 6 8v30Z" fill="#fff0cf #e2ae84" />
      <Shape d="M456 200v-5q2-3 4 0v5Z" fill="#6b4658" />
      {[
        [438, 228],
        [478, 226],
        [416, 238],
        [500, 236],
        [456, 238],
        [480, 246],
        [434, 248],
      ].map(([x, y]) => (
        <House key={x} x={x} y={y} scale={0.8} wall="#ffe3b4" roof="#c8623f" />
      ))}
      <Scatter
        kind="bush"
        area="0,246 390,248 390,258 0,258"
        count={46}
        sizes={[7, 11]}
        fill="#486152"
        light="#85985c"
      />
      <Band top={262} fill="#e2b38c #6c4a72" />
      {LAVENDER_ROW_XS.map((x) => {
        const farX = 270 + x * 0.17;
        return (
          <Fragment key={x}>
            <Shape d={`M${farX - 10} 262h21L${x + 62} 400H${x - 62}Z`} fill="#a583cf #3f2c86" />
            <Scatter
              kind="bush"
              area={`${farX - 8},266 ${farX + 8},266 ${x + 34},410 ${x - 34},410`}
              count={600}
              sizes={[3, 18]}
              fill="#8f70c8 #53399f"
              light="#d3aeea #9774d8"
            />
          </Fragment>
        );
      })}
      <Shape d="M322 262H600V400H280Z" fill="#d9c072 #8a8a48" />
      <Road
        points="420,420,190 400,340,104 366,292,50 372,270,26 420,259,14 470,254,7"
        fill="#b49aa8 #5d5478"
        edge="#f7dfb4"
        marking="#fff3da"
      />
      <Scatter
        kind="grass"
        area="440,290 600,270 600,400 540,400"
        count={130}
        sizes={[5, 17]}
        fill="#6f7a42"
        light="#ecd48a"
      />
      <Scatter
        kind="flower"
        area="450,296 600,280 600,400 545,390"
        count={90}
        sizes={[2, 6]}
        fill="#e2452f"
      />
      <Shape
        d="M530 306c-20-30-10-90 3-128 12 40 24 98 7 128ZM566 322c-26-40-12-122 4-172 16 54 30 132 8 172ZM504 284c-12-20-6-54 2-78 8 24 14 58 4 78Z"
        fill="#5c7a4c #1f3d3c #1b3238"
      />
      <RearRider x={400} y={342} scale={1.45} jersey="#ffcf2e" />
    </>
  );
}

/** The bare summit and its tower, at noon. */
export function BareSummit() {
  return (
    <>
      <Band bottom={280} fill="#12479e #3f8bd6 #cfe8f2" />
      <Cloud kind="stratus" x={120} y={84} scale={1.3} angle={-6} fill="#fff/0.8 #fff/0.2" />
      <Cloud x={530} y={224} scale={1.4} fill="#fff #c4def2" />
      <Ridge points="0,226 50,216 110,228 200,220" fill="#9dbfe2 #cfe4f0" base={290} />
      <Hill points="0,254 60,244 130,256 220,250" fill="#7aa2cf #b9d6e6" base={320} />
      <Cloud x={50} y={290} scale={1.1} fill="#fff #d8e9f3/0" />
      <Ridge
        points="0,316 110,268 220,206 300,162 372,158 450,190 600,222"
        fill="#fff6e0 #ecd5ae #d5b78f"
        roughness={1}
      />
      <Rock
        points="372,158 450,190 600,222 600,320 500,274 440,240 396,200"
        fill="#b5aac4 #d6c3b8/0.2"
      />
      <Shape
        d="M300 176q-40 50-120 96 90-30 120-96ZM346 180q-10 50-56 100 60-40 56-100Z"
        fill="#c9b4ac"
        opacity={0.5}
      />
      <Scatter
        kind="stone"
        area="30,312 300,170 380,168 600,230 600,330"
        count={800}
        sizes={[1.5, 5]}
        fill="#b7a4a0"
        opacity={0.7}
      />
      <SummitTower x={335} y={160} scale={0.9} />
      <Road
        points="470,268,30 380,250,21 250,226,14 232,212,12 300,194,9 386,180,7 378,169,5"
        fill="#77799a"
        edge="#fffaf0"
        wall="#b9a49c"
      />
      <Hill points="0,352 140,322 320,288 470,258 600,240" fill="#fbeccd #d8b88c" />
      <Road
        points="170,430,300 270,352,150 400,304,80 478,276,44 468,264,28"
        fill="#77799a #3e4166"
        edge="#fffaf0"
        marking="#fffaf0"
      />
      <Scatter
        kind="stone"
        area="400,400 450,330 540,270 600,250 600,400"
        count={150}
        sizes={[3, 19]}
        fill="#a8919a"
        light="#fff6e0"
      />
      <Scatter
        kind="stone"
        area="0,356 140,328 240,310 120,356 0,400"
        count={150}
        sizes={[3, 12]}
        fill="#a8919a"
        light="#fff6e0"
      />
      <SnowPole x={126} y={356} scale={1.7} />
      <SnowPole x={262} y={312} scale={1.1} />
      <SnowPole x={366} y={288} scale={0.72} />
      <SnowPole x={428} y={272} scale={0.48} />
      <RearRider x={330} y={344} scale={1.5} angle={3} jersey="#e5402f" />
    </>
  );
}
