import {
  Band,
  Cloud,
  Hill,
  Pine,
  Placed,
  RearRider,
  Ridge,
  Road,
  Scatter,
  Shape,
  SideRider,
  Stroke,
  Sun,
  Tree,
} from '../drawing';
const CONE_OUTLINE = 'M-330 0Q-130-40-30-150l9-3 8 4 12-2 9 2 12-5 10 5Q130-40 330 0Z';

// The volcano, 150 units tall, with the middle of its base on the origin.
function Volcano({ fill, snow, shade, ...placement }) {
  return (
    <Placed {...placement}>
      <Shape d={CONE_OUTLINE} fill={fill} />
      <Shape
        d="M-30-150l9-3 8 4 12-2 9 2 12-5 10 5q26 29 58 52l-22-8 8 22-24-22 2 28-18-28-6 34-12-32-10 26-8-28-16 34 -2-34-24 28 4-30-32 26 10-24L-89-97Q-58-119-30-150Z"
        fill={snow}
      />
      <Shape
        d="M20-154l10 5Q130-40 330 0H96Q36-70 20-154ZM-2-148q-4 60-30 120Q4-80-2-148ZM-20-148q-24 60-84 112 66-40 84-112Z"
        fill={shade}
      />
    </Placed>
  );
}

function Pagoda(placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M0-110v-34" color="#3f3854" width={1.6} />
      <Stroke d="M0-118v-20" color="#3f3854" width={5} dash="1.5 1.5" />
      {[0, 1, 2, 3, 4].map((storey) => (
        <Placed key={storey} x={0} y={storey * (storey * 0.6 - 25)} scale={1 - storey * 0.07}>
          <Shape d="M-17 0v-18h34V0ZM-23 0v-4h46v4Z" fill="#f0583c #b02c34" isHorizontal />
          <Shape d="M-13-6v-7h6v7ZM7-6v-7h6v7Z" fill="#fff0e0" />
          <Shape
            d="M-38-20q22 2 32-10H6q10 12 32 10-4 6-14 6h-48q-10 0-14-6Z"
            fill="#5c7888 #2c3450"
          />
        </Placed>
      ))}
    </Placed>
  );
}

/** The snowy cone across a lake, in cherry blossom season. */
export function LakeBlossom() {
  return (
    <>
      <Band bottom={240} fill="#79b4e2 #cfe2f2 #ffe6e6" />
      <Cloud kind="stratus" x={430} y={120} scale={1.1} fill="#fff #fde4ea" />
      <Volcano
        x={290}
        y={228}
        fill="#4a6cb0 #6f90c8 #c5cfe6"
        snow="#fff #e9eefc"
        shade="#35509c/0.35 #35509c/0"
      />
      <Cloud kind="stratus" x={150} y={188} scale={1.1} fill="#fff/0.9 #fff/0.3" />
      <Hill
        points="0,204 80,210 190,226 330,228 470,216 600,198"
        fill="#5a88a0 #8fb4bc"
        base={234}
      />
      <Band top={232} fill="#dfe6f4 #7fb2dc #4a84c0" />
      <Placed x={290} y={232} angle={180} isFlipped>
        <Shape
          d="M-300 0Q-120-24-28-86h56Q120-24 300 0Z"
          fill="#fff/0.8 #5578bc/0.55 #5578bc/0.3"
        />
      </Placed>
      <Scatter
        kind="ripple"
        area="0,236 600,236 600,330 0,330"
        count={110}
        sizes={[10, 28]}
        fill="#fff"
        opacity={0.5}
      />
      <Hill points="0,338 180,334 340,322 450,284 600,250" fill="#9cc46c #2f6c54" />
      <Pagoda x={462} y={288} scale={1.05} />
      <Tree x={556} y={290} scale={1.1} fill="#ec8fb0" light="#ffdce6" trunk="#54384c" />
      <Scatter
        kind="bush"
        area="396,314 440,292 600,280 600,310"
        count={110}
        sizes={[12, 17]}
        fill="#e884a8"
        light="#ffd6e2"
      />
      <Road
        points="-30,372,80 160,358,70 340,350,60 490,332,44 620,312,30"
        fill="#8a8caa #54587a"
        edge="#fff3ee"
        marking="#fff"
        foreshortening={0.42}
      />
      <SideRider x={290} y={348} scale={1.35} angle={-3} jersey="#ffd02e" />
      <Shape
        d="M0 70q50-14 84-8 40-26 110-24-66 8-100 28 30 8 52 30-36-20-70-22Q30 74 0 90ZM0 120q40 4 70 34-36-20-70-22Z"
        fill="#54384c"
      />
      <Scatter
        kind="flower"
        area="0,0 230,20 190,56 130,60 160,104 70,90 84,160 0,150"
        count={430}
        sizes={[11, 8]}
        fill="#f29cbc"
      />
      <Scatter
        kind="flower"
        area="0,0 224,16 186,52 124,56 156,100 66,86 80,156 0,146"
        count={380}
        sizes={[8, 6]}
        fill="#ffe6ee"
      />
      <Scatter
        kind="flower"
        area="60,130 200,110 240,300 40,300"
        count={20}
        sizes={[3, 4]}
        fill="#ffc9da"
      />
      <Scatter
        kind="bush"
        area="200,408 600,362 600,414"
        count={90}
        sizes={[16, 24]}
        fill="#d96c9c"
        light="#ffc2d6"
      />
    </>
  );
}

/** The red upper slopes at sunrise, above the clouds and the golden larches. */
export function AboveTheClouds() {
  return (
    <>
      <Band bottom={260} fill="#1c3f6e #5f8ca8 #ffc98a #ffab6c" />
      <Sun x={126} y={186} radius={16} color="#fffbe0" glow="#ffe6a0" />
      <Cloud kind="stratus" x={170} y={96} scale={1.2} fill="#ffe9cc #f6b496" />
      <Cloud kind="stratus" x={520} y={70} scale={0.8} fill="#ffe9cc #c9a4a4" />
      <Band top={228} fill="#ffe2bc #d99ca4 #8a78a4" />
      <Cloud x={50} y={246} scale={0.9} fill="#fff3dc #f0b9a8" />
      <Volcano
        x={384}
        y={274}
        scale={1.4}
        fill="#e8582f #b5402f #473450"
        snow="#fff3e0 #ffc9a8"
        shade="#3a2450/0.55 #3a2450/0.2"
      />
      <Cloud x={150} y={280} scale={1.4} fill="#fff3dc #e6a8a4" isFlipped />
      <Cloud x={30} y={312} scale={1.6} fill="#ffe9d2 #c990a4" />
      <Cloud x={150} y={344} scale={1.7} fill="#ffe0c8 #a880a4" />
      <Ridge points="0,396 130,330 260,280 400,254 600,236" fill="#6c4048 #2a2440" />
      <Scatter
        kind="pine"
        area="220,296 400,254 600,232 600,300 420,280"
        count={330}
        sizes={[17, 28]}
        fill="#a85c2c"
        light="#f6b43c"
      />
      <Road
        points="250,440,290 262,366,160 316,320,92 380,296,54 420,284,32 470,278,20"
        fill="#b98a84 #423c5c"
        edge="#ffe2bc"
        marking="#fff0d6"
      />
      <Placed x={470} y={312} scale={0.95}>
        <Shape
          d="M-27 0l3-62h6L-20 0ZM27 0l-3-62h-6L20 0ZM-34-46v-5h68v5ZM-2-50v-12h4v12ZM-36-60l-2-7h76l-2 7Z"
          fill="#ff6a3c #d9342c"
        />
        <Shape d="M-44-74q44 9 88 0l-3 8q-41 5-82 0ZM-28 2v-8h9v8ZM28 2v-8h-9v8Z" fill="#231c34" />
      </Placed>
      <Scatter
        kind="stone"
        area="400,400 410,334 600,310 600,400"
        count={70}
        sizes={[6, 17]}
        fill="#231c38"
        light="#7c4c50"
      />
      <Pine x={556} y={384} scale={2} fill="#a85424" light="#f9b836" />
      <Pine x={596} y={420} scale={2.8} fill="#7c3c24" light="#e0922c" />
      <Pine x={78} y={396} scale={1.2} fill="#a85424" light="#f9b836" />
      <Pine x={30} y={420} scale={1.8} fill="#7c3c24" light="#e0922c" />
      <RearRider x={272} y={346} scale={1.5} jersey="#2fc0d0" />
    </>
  );
}
