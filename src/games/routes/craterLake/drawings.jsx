import {
  Band,
  Cloud,
  Hill,
  Pine,
  Placed,
  Ridge,
  Road,
  Rock,
  Scatter,
  Shape,
  SideRider,
  Sun,
} from '../drawing';
/** Wizard Island's cinder cone in the blue caldera, from the west rim. */
export function WizardIsland() {
  return (
    <>
      <Band bottom={150} fill="#3f8fdc #a9d6f2 #f0f4ec" />
      <Cloud x={170} y={76} scale={0.9} fill="#fff #cfe5f6" />
      <Cloud kind="stratus" x={470} y={56} fill="#fff/0.9 #fff/0.4" />
      <Ridge
        points="280,126 350,98 384,84 420,104 500,124"
        fill="#f3f6fa #8faed0 #8faed0"
        shade="#7898c4 #8faed0/0"
        base={150}
      />
      <Band top={146} fill="#5aa2e0 #1456bc #0a2f8c #0a2470" />
      <Shape d="M0 176q300-50 600 0v30q-120-30-300-34T0 206Z" fill="#17408c" opacity={0.35} />
      <Ridge
        points="0,92 50,108 110,104 170,122 230,116 290,126 350,118 420,124 480,108 540,114 600,90"
        fill="#6c8ca0 #d9c4b0 #b9a8ac"
        shade="#7a84ac #8a94b8/0"
        base={190}
        roughness={1.4}
      />
      <Scatter
        kind="crack"
        area="0,112 300,132 600,112 600,176 300,150 0,176"
        count={170}
        sizes={[10, 18]}
        fill="#fff"
        opacity={0.55}
      />
      <Scatter
        kind="pine"
        area="0,98 50,112 110,108 170,125 420,127 480,112 540,118 600,96 600,116 420,134 170,132 0,116"
        count={900}
        sizes={[5, 6]}
        fill="#48707f"
      />
      <Shape d="M0 182q120-30 300-30t300 30v218H0Z" fill="#4f94dc #1456bc #0a2f8c #0a2470" />
      <Shape
        d="M0 182q120-30 300-30t300 30v24q-120-36-300-38T0 206Z"
        fill="#1f4a98"
        opacity={0.4}
      />
      <Scatter
        kind="ripple"
        area="0,190 300,166 600,190 600,320 0,320"
        count={110}
        sizes={[8, 22]}
        fill="#9fd4ff"
        opacity={0.35}
      />
      <Shape
        d="M160 268q10-20 70-22h190q24 12-14 22-60 8-110 10-40 16-90 8-50-2-46-18Z"
        fill="#2fc4cc/0.2 #2fc4cc/0.8"
      />
      <Shape d="M250 266h150l-58 42h-26Z" fill="#061c5c/0.6 #061c5c/0.1" />
      <Rock
        points="176,266 204,254 240,248 276,216 310,178 344,178 376,216 418,254 380,266 300,268 262,278 232,270 206,278"
        fill="#d09c7c #7f6c68 #353f54"
        roughness={1.4}
      />
      <Rock
        points="334,180 344,178 376,216 418,254 380,266 340,267 348,222"
        fill="#272f5c"
        opacity={0.5}
        roughness={1}
      />
      <Shape d="M310 178q17-5 34 0-17 8-34 0Z" fill="#5c4454" />
      <Scatter
        kind="pine"
        area="190,266 250,246 290,208 320,226 356,200 410,254 300,266"
        count={420}
        sizes={[8, 13]}
        fill="#143c44"
        light="#3f7c58"
      />
      <Ridge
        points="0,268 70,290 160,316 300,326 450,306 600,262"
        fill="#f0d2a0 #b5855c"
        roughness={2}
      />
      <Scatter
        kind="stone"
        area="0,276 160,320 300,330 450,310 600,268 600,290 400,336 150,338 0,300"
        count={230}
        sizes={[6, 10]}
        fill="#8f7068"
        light="#fff0d4"
      />
      <Road
        points="-30,330,64 130,356,80 320,360,80 480,336,62 620,292,40"
        fill="#6f7088 #42455f"
        edge="#fbeed2"
        marking="#ffcf3c"
        foreshortening={0.42}
      />
      <Pine x={96} y={312} scale={1.5} fill="#12363e" light="#2f6c54" />
      <Pine x={38} y={420} scale={3.6} fill="#0b2832" light="#1f5446" />
      <Pine x={512} y={296} scale={1.1} fill="#12363e" light="#2f6c54" />
      <Pine x={574} y={424} scale={3} fill="#0b2832" light="#1f5446" />
      <SideRider x={270} y={349} scale={1.3} jersey="#ff7a1f" />
      <Scatter
        kind="bush"
        area="0,396 300,404 600,370 600,416 0,416"
        count={80}
        sizes={[16, 24]}
        fill="#16403c"
        light="#3f7c4c"
      />
    </>
  );
}

const SHIP_OUTLINE =
  'M-74 0l10-12 8 1 6-16 6 6 5-28 6 10 4-26 6 4 4 24 6-14 5-28 7 6 3 30 6-8 5 18 7-22 6 4 4 26 10 4 8 10 14 3L78 0Z';

/** The rock spires of Phantom Ship, under the moon. */
export function PhantomShip() {
  return (
    <>
      <Band bottom={200} fill="#0c1c44 #1f5478 #7fc0b4 #f6e2b0" />
      <Scatter
        kind="flower"
        area="0,0 600,0 600,110 0,110"
        count={110}
        sizes={[1.9, 1]}
        fill="#fff"
        opacity={0.85}
      />
      <Sun x={350} y={88} radius={17} color="#fffbe6" glow="#bfe6dc" />
      <Cloud kind="stratus" x={420} y={112} scale={0.9} fill="#cfe9dc/0.7 #7fc0b4/0.3" />
      <Ridge
        points="100,160 200,150 260,158 320,142 370,156 450,138 520,152 600,140"
        fill="#3f7490 #6ca4a8"
        shade="#2f5c80 #2f5c80/0"
        base={192}
      />
      <Band top={190} fill="#9fd0c0 #23688c #0c2654" />
      <Shape d="M0 190h600v22l-80-8-70 12-80-14-50 10-60-10H0Z" fill="#2f6488" opacity={0.45} />
      <Scatter
        kind="ripple"
        area="336,194 364,194 410,340 290,340"
        count={170}
        sizes={[7, 20]}
        fill="#fff6d6"
        opacity={0.7}
      />
      <Shape d="M0 236h226l-70 30-60 50-96 30Z" fill="#0c2448" opacity={0.5} />
      <Rock
        points="-10,44 50,62 92,104 130,126 168,186 230,238 110,250 -10,270"
        fill="#2c5478 #142f54"
        roughness={3}
      />
      <Rock
        points="50,62 92,104 130,126 168,186 230,238 170,230 130,170 104,150 100,200 70,120"
        fill="#7fb0b4 #2c5478"
        opacity={0.7}
      />
      <Scatter
        kind="pine"
        area="0,50 50,66 90,180 180,244 0,268"
        count={200}
        sizes={[12, 22]}
        fill="#0e2544"
      />
      <Placed x={318} y={262} scale={1.1} angle={180} isFlipped>
        <Shape d={SHIP_OUTLINE} fill="#0c2448/0 #0c2448/0.7" />
      </Placed>
      <Placed x={318} y={262} scale={1.1}>
        <Shape d={SHIP_OUTLINE} fill="#2c4468 #101f42" />
        <Shape
          d="M-3-73l7 6 3 30-3 26-4-34ZM-29-65l6 4 4 24-3 24-4-28ZM25-49l6 4 4 26-6 10Z"
          fill="#bfe0d4 #4f88a0/0.2"
        />
        <Scatter kind="pine" area="36,-16 70,-2 30,-2" count={16} sizes={[24, 18]} fill="#0c1c3c" />
      </Placed>
      <Scatter
        kind="ripple"
        area="230,264 410,264 420,310 220,310"
        count={26}
        sizes={[12, 24]}
        fill="#8fc8c8"
        opacity={0.5}
      />
      <Hill points="0,336 160,330 340,330 480,310 600,284" fill="#1c3a58 #08142e" />
      <Road
        points="-30,368,70 160,354,66 350,352,62 500,330,50 620,300,36"
        fill="#4f7090 #2a4064"
        edge="#8fb4bc"
        marking="#ecd27c"
        foreshortening={0.4}
      />
      <Shape d="M228 321l130 8q14 14-10 26Z" fill="#fff3b8/0.8 #fff3b8/0" isHorizontal />
      <SideRider x={212} y={348} scale={1.3} angle={-2} jersey="#ff8a5c" />
      <Pine x={478} y={314} scale={1.3} fill="#08182f" light="#1a4458" />
      <Pine x={534} y={410} scale={3.3} fill="#061228" light="#123449" />
      <Pine x={590} y={400} scale={2.4} fill="#061228" light="#123449" />
      <Pine x={30} y={424} scale={2} fill="#061228" light="#123449" />
    </>
  );
}
